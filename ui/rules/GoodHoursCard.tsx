import { router } from 'expo-router';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { Fragment } from 'react';
import { View } from 'react-native';
import { ruleSentence } from '@/core/rules/sentences';
import { useRules } from '@/state/rules';
import type { CardDefinition, CardProps } from '@/ui/cards/definition';
import { Sentence } from '@/ui/cards/Summary';
import { Divider } from '@/ui/primitives/Card';
import { Text } from '@/ui/primitives/Text';
import { RuleOutlook } from './RuleOutlook';

const WINDOWS_WHEN_EXPANDED = 3;

function GoodHours({ place, outlook, level }: CardProps) {
  const { activeRules } = useRules();
  if (activeRules.length === 0) {
    return (
      <View>
        <Text weight="semibold" tone="accent">
          Make a rule
        </Text>
        <Sentence>
          {level === 'compact'
            ? 'Find your kind of weather.'
            : 'Say what weather you are waiting for, such as a frost or a dry commute, and see when it comes.'}
        </Sentence>
      </View>
    );
  }
  return activeRules.slice(0, level === 'compact' ? 1 : undefined).map((rule, index) => (
    <Fragment key={rule.id}>
      {index > 0 && <Divider />}
      <View>
        <Text weight="semibold" tone="heading">
          {rule.name}
        </Text>
        {level === 'expanded' && (
          <Text variant="small" tone="muted">
            {ruleSentence(rule, outlook.units)}
          </Text>
        )}
        <RuleOutlook
          rule={rule}
          place={place}
          showsWeek={level !== 'compact'}
          windowsNamed={level === 'expanded' ? WINDOWS_WHEN_EXPANDED : 1}
        />
      </View>
    </Fragment>
  ));
}

export const goodHoursCard: CardDefinition = {
  title: 'Good hours',
  shortTitle: 'Rules',
  icon: CalendarCheckIcon,
  heights: { compact: 150, standard: 160, expanded: 260 },
  Body: GoodHours,
  detail: { open: () => router.push('/rules') },
};
