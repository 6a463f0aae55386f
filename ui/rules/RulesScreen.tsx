import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ALLOWANCES } from '@/core/premium/features';
import { ruleSentence } from '@/core/rules/sentences';
import { inRoundNumbers, STARTERS } from '@/core/rules/starters';
import { useApp } from '@/state/app';
import { useUnits } from '@/state/layout';
import { useActivePlace } from '@/state/places';
import { useCanUse } from '@/state/premium';
import { useRules } from '@/state/rules';
import { useDataSetName } from '@/ui/chrome/DataSetBadge';
import { Button } from '@/ui/primitives/Button';
import { LockBadge } from '@/ui/primitives/Lock';
import { Row, RowGroup } from '@/ui/primitives/Row';
import { Screen } from '@/ui/primitives/Screen';
import { Text } from '@/ui/primitives/Text';
import { openRule, startRule } from './links';
import { RuleOutlook } from './RuleOutlook';

export function RulesScreen() {
  const [app, units, place] = [useApp(), useUnits(), useActivePlace()];
  const { rules, activeRules } = useRules();
  const starters = STARTERS.filter(({ name }) => !rules.some((rule) => rule.name === name));
  const limit = useCanUse('more-rules')
    ? undefined
    : `One rule is free. Premium keeps ${ALLOWANCES.rules.premium}.`;
  return (
    <Screen
      title="Your rules"
      subtitle={[place?.name, useDataSetName()].filter(Boolean).join(' · ')}
      footer={<Button icon={PlusIcon} label="New rule" onPress={() => startRule(app)} />}
    >
      {rules.length === 0 ? (
        <Text>
          Say what weather you are waiting for. Petrel marks those hours on its charts, and can tell you
          before they come.
        </Text>
      ) : (
        <RowGroup footer={limit}>
          {rules.map((rule) => {
            const isActive = activeRules.includes(rule);
            return (
              <Row
                key={rule.id}
                title={rule.name}
                detail={ruleSentence(rule, units)}
                trailing={isActive ? undefined : <LockBadge />}
                onPress={() => openRule({ id: rule.id })}
              >
                {isActive && place && <RuleOutlook rule={rule} place={place} />}
              </Row>
            );
          })}
        </RowGroup>
      )}
      {starters.length > 0 && (
        <RowGroup title="Start from">
          {starters.map((starter) => (
            <Row
              key={starter.name}
              title={starter.name}
              detail={ruleSentence(inRoundNumbers(starter, units), units)}
              onPress={() => startRule(app, { starter: starter.name })}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
