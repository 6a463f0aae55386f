import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { compassPoint, compassWord } from '@/core/format/compass';
import { COMPASS_STEP_DEG, newCondition, type DraftCondition } from '@/core/rules/draft';
import { RULE_METRICS, ruleMetricSchema, type RuleMetricId } from '@/core/rules/metrics';
import { RULE_LIMITS } from '@/core/rules/rule';
import { unitLabel } from '@/core/units/quantities';
import { useUnits } from '@/state/layout';
import { space } from '@/theme/metrics';
import { IconButton } from '@/ui/primitives/Button';
import { ChoicePills } from '@/ui/primitives/ChoicePills';
import { Row, RowGroup } from '@/ui/primitives/Row';
import { Sheet } from '@/ui/primitives/Sheet';
import { Text } from '@/ui/primitives/Text';
import { TextField } from '@/ui/primitives/TextField';

const TESTS = [
  { value: 'atLeast', label: 'At least' },
  { value: 'atMost', label: 'At most' },
] as const;
const METRIC_CHOICES = ruleMetricSchema.options.map((value) => ({ value, label: RULE_METRICS[value].name }));
const DIRECTIONS = Array.from({ length: 360 / COMPASS_STEP_DEG }, (_, index) => index * COMPASS_STEP_DEG).map(
  (value) => ({ value, label: compassPoint(value), spoken: compassWord(value) }),
);
/** The keypads that have a minus sign. */
const KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' } as const);

interface TermsProps {
  condition: DraftCondition;
  fault?: string;
  onChange(changes: Partial<DraftCondition>): void;
}

function Terms({ condition: { metric, test, text, value }, fault, onChange }: TermsProps) {
  const { name, quantity } = RULE_METRICS[metric];
  const unit = unitLabel(quantity, useUnits());
  if (test === 'around')
    return (
      <ChoicePills
        label="Wind from"
        options={DIRECTIONS}
        value={value ?? null}
        onChange={(degrees) => onChange({ value: degrees })}
      />
    );
  return (
    <View style={styles.terms}>
      <ChoicePills
        label={`${name} is`}
        options={TESTS}
        value={test}
        onChange={(chosen) => onChange({ test: chosen })}
      />
      <View style={styles.threshold}>
        <TextField
          hideLabel
          label={`${name} threshold`}
          value={text}
          error={fault}
          keyboardType={KEYPAD}
          returnKeyType="done"
          onChangeText={(typed) => onChange({ text: typed, value: undefined })}
          trailing={<Text tone="muted">{unit}</Text>}
        />
      </View>
    </View>
  );
}

interface ConditionFieldsProps {
  conditions: DraftCondition[];
  faults: (string | undefined)[];
  onChange(conditions: DraftCondition[]): void;
}

export function ConditionFields({ conditions, faults, onChange }: ConditionFieldsProps) {
  const units = useUnits();
  /** Which condition a metric is being chosen for. One past the last adds a condition. */
  const [choosingFor, setChoosingFor] = useState<number | null>(null);
  const chosenMetric = conditions[choosingFor ?? -1]?.metric ?? null;

  function choose(metric: RuleMetricId) {
    setChoosingFor(null);
    if (choosingFor === null || metric === chosenMetric) return;
    const changed = [...conditions];
    changed[choosingFor] = newCondition(metric, null, units);
    onChange(changed);
  }

  return (
    <RowGroup title={conditions.length > 1 ? 'When all of these hold' : 'When'}>
      {conditions.map((condition, index) => {
        const { name } = RULE_METRICS[condition.metric];
        const remove = () => onChange(conditions.filter((other) => other !== condition));
        return (
          <Row
            key={index}
            title={name}
            trailing={
              conditions.length > 1 ? (
                <IconButton label={`Remove ${name}`} icon={XIcon} onPress={remove} />
              ) : (
                <IconButton
                  label={`Change ${name}`}
                  icon={PencilSimpleIcon}
                  onPress={() => setChoosingFor(index)}
                />
              )
            }
          >
            <Terms
              condition={condition}
              fault={faults[index]}
              onChange={(changes) =>
                onChange(conditions.map((other) => (other === condition ? { ...other, ...changes } : other)))
              }
            />
          </Row>
        );
      })}
      {conditions.length < RULE_LIMITS.conditions && (
        <Row icon={PlusIcon} title="Add a condition" onPress={() => setChoosingFor(conditions.length)} />
      )}
      <Sheet visible={choosingFor !== null} title="What to watch" onClose={() => setChoosingFor(null)}>
        <ChoicePills label="Metric" options={METRIC_CHOICES} value={chosenMetric} onChange={choose} />
      </Sheet>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  terms: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: space.sm },
  threshold: { flexGrow: 1, flexBasis: 130 },
});
