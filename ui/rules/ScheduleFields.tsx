import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StyleSheet, View } from 'react-native';
import { clamp } from '@/core/numbers';
import type { RuleDraft } from '@/core/rules/draft';
import { EVERY_DAY, RULE_LIMITS, WEEKDAYS } from '@/core/rules/rule';
import { hourName, weekdayName } from '@/core/rules/sentences';
import { useUnits } from '@/state/layout';
import { space } from '@/theme/metrics';
import { IconButton } from '@/ui/primitives/Button';
import { Pill, ChoicePills } from '@/ui/primitives/ChoicePills';
import { Row, RowGroup, ToggleRow } from '@/ui/primitives/Row';
import { Text } from '@/ui/primitives/Text';

const LIGHTS = [
  { value: 'any', label: 'Any time' },
  { value: 'day', label: 'Daylight' },
  { value: 'night', label: 'Night' },
] as const;
const WEEKEND = [6, 0];
const ALL_DAY = { fromHour: 0, toHour: 0 };
const DAYTIME = { fromHour: 8, toHour: 18 };

function StepperRow({ title, value, onStep }: { title: string; value: string; onStep(step: number): void }) {
  const buttons = (
    <View style={styles.steps}>
      <IconButton label={`${title}: an hour less`} icon={MinusIcon} onPress={() => onStep(-1)} />
      <IconButton label={`${title}: an hour more`} icon={PlusIcon} onPress={() => onStep(1)} />
    </View>
  );
  return <Row title={title} value={value} trailing={buttons} />;
}

interface ScheduleFieldsProps {
  draft: RuleDraft;
  daysFault?: string;
  onChange(changes: Partial<RuleDraft>): void;
}

export function ScheduleFields({
  draft: { light, days, fromHour, toHour, shortestHours },
  daysFault,
  onChange,
}: ScheduleFieldsProps) {
  const units = useUnits();
  const isAllDay = fromHour === toHour;
  /** Steps over the other end, since equal ends mean all day. */
  const stepped = (hour: number, step: number, otherEnd: number): number => {
    const next = (hour + step + 24) % 24;
    return next === otherEnd ? stepped(next, step, otherEnd) : next;
  };
  return (
    <RowGroup title="Days and hours">
      <Row title="Days">
        {[WEEKDAYS, WEEKEND].map((group) => (
          <View key={group[0]} style={styles.days}>
            {group.map((day) => (
              <Pill
                key={day}
                label={weekdayName(day)}
                spoken={weekdayName(day, 'long')}
                selected={days.includes(day)}
                onPress={() =>
                  onChange({ days: EVERY_DAY.filter((each) => days.includes(each) !== (each === day)) })
                }
                style={styles.day}
              />
            ))}
          </View>
        ))}
        {daysFault && (
          <Text variant="small" tone="danger" role="alert">
            {daysFault}
          </Text>
        )}
      </Row>
      <Row title="Light">
        <ChoicePills
          label="Light"
          options={LIGHTS}
          value={light}
          onChange={(chosen) => onChange({ light: chosen })}
        />
      </Row>
      <ToggleRow
        title="All day"
        value={isAllDay}
        onChange={(allDay) => onChange(allDay ? ALL_DAY : DAYTIME)}
      />
      {!isAllDay && (
        <>
          <StepperRow
            title="From"
            value={hourName(fromHour, units)}
            onStep={(step) => onChange({ fromHour: stepped(fromHour, step, toHour) })}
          />
          <StepperRow
            title="To"
            value={hourName(toHour, units)}
            onStep={(step) => onChange({ toHour: stepped(toHour, step, fromHour) })}
          />
        </>
      )}
      <StepperRow
        title="Lasting at least"
        value={`${shortestHours} h`}
        onStep={(step) =>
          onChange({ shortestHours: clamp(shortestHours + step, 1, RULE_LIMITS.shortestHours) })
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  day: { flexGrow: 1, paddingHorizontal: 6 },
  steps: { flexDirection: 'row', gap: space.sm },
});
