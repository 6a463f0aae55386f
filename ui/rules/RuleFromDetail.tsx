import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { METRIC_DISPLAY } from '@/core/cards/metric-display';
import type { MetricId } from '@/core/forecast/metrics';
import { formatQuantity } from '@/core/format/quantity';
import { RULE_METRICS } from '@/core/rules/metrics';
import { metricWords, ruleSentence } from '@/core/rules/sentences';
import { roundThreshold } from '@/core/rules/threshold';
import { useApp } from '@/state/app';
import { useRules } from '@/state/rules';
import type { PlaceWeather } from '@/ui/cards/definition';
import { Row, RowGroup } from '@/ui/primitives/Row';
import { openRule, startRule } from './links';

/** Stands under a detail view's chart. `metric` is the one that leads the chart. */
export function RuleFromDetail({ outlook: { current, units }, metric }: PlaceWeather & { metric: MetricId }) {
  const app = useApp();
  const rules = useRules().activeRules.filter(({ conditions }) =>
    conditions.some((each) => each.metric === metric),
  );
  const { quantity, range } = RULE_METRICS[metric];
  const now = current?.[metric] ?? null;
  // “At least 0 mm” would match every hour.
  const value = now === null || roundThreshold(metric, now, units) === range[0] ? null : now;
  const { text, suffix } = formatQuantity(quantity, value, units);
  const reading = suffix ? text : `${METRIC_DISPLAY[metric].label} ${text}`;
  return (
    <RowGroup
      footer={rules.length > 0 ? 'Hours that match a rule are shaded green on the chart.' : undefined}
    >
      {rules.map((rule) => (
        <Row
          key={rule.id}
          icon={CalendarCheckIcon}
          title={rule.name}
          detail={ruleSentence(rule, units)}
          onPress={() => openRule({ id: rule.id })}
        />
      ))}
      <Row
        icon={PlusIcon}
        title={value === null ? `Make a rule for ${metricWords(metric)}` : `Make a rule from ${reading}`}
        onPress={() => startRule(app, { metric, value: String(value ?? '') })}
      />
    </RowGroup>
  );
}
