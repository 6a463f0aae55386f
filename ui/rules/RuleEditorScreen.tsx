import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { placeOrFirst } from '@/core/places/place-list';
import { draftOf, newCondition, readDraft, withConditions, type RuleDraft } from '@/core/rules/draft';
import { RULE_METRICS, ruleMetricSchema } from '@/core/rules/metrics';
import { ruleSentence } from '@/core/rules/sentences';
import { inRoundNumbers, STARTERS, template } from '@/core/rules/starters';
import type { Units } from '@/core/units/units';
import { useApp, type App } from '@/state/app';
import { useUnits } from '@/state/layout';
import { activePlaceIn, placesStore, usePlaces } from '@/state/places';
import { deleteRule, saveRule, useRules } from '@/state/rules';
import { LeaveGuard } from '@/ui/editor/LeaveGuard';
import { Button } from '@/ui/primitives/Button';
import { Card, CardLabel } from '@/ui/primitives/Card';
import { goBack, Screen } from '@/ui/primitives/Screen';
import { Text } from '@/ui/primitives/Text';
import { TextField } from '@/ui/primitives/TextField';
import { showToast } from '@/ui/primitives/toast';
import { ConditionFields } from './ConditionFields';
import { explainNoRoom, type RuleParams } from './links';
import { NoticeFields } from './NoticeFields';
import { RuleOutlook } from './RuleOutlook';
import { ScheduleFields } from './ScheduleFields';

function newDraft(app: App, params: RuleParams, units: Units): RuleDraft {
  const identity = {
    id: app.services.system.newId(),
    placeId: activePlaceIn(placesStore(app).getState())?.id ?? null,
  };
  const starter = STARTERS.find(({ name }) => name === params.starter);
  if (starter) return draftOf({ ...inRoundNumbers(starter, units), ...identity }, units);
  const metric = ruleMetricSchema.catch('tempC').parse(params.metric);
  const reading = parseFloat(params.value ?? '');
  return {
    ...template(RULE_METRICS[metric].name, []),
    ...identity,
    conditions: [newCondition(metric, Number.isFinite(reading) ? reading : null, units)],
  };
}

export function RuleEditorScreen() {
  const [app, units, params] = [useApp(), useUnits(), useLocalSearchParams<RuleParams>()];
  const saved = useRules().rules.find(({ id }) => id === params.id);
  const [opened] = useState(() => (saved ? draftOf(saved, units) : newDraft(app, params, units)));
  const [draft, setDraft] = useState(opened);
  const [stage, setStage] = useState<'editing' | 'refused' | 'done'>('editing');
  const place = placeOrFirst(usePlaces(), draft.placeId);
  const { rule, faults, hasSoundTerms } = readDraft(draft, units);
  const isSound = hasSoundTerms && !faults.name;
  const change = (changes: Partial<RuleDraft>) => setDraft({ ...draft, ...changes });

  // It leaves only after the guard has been lifted.
  useEffect(() => {
    if (stage === 'done') goBack();
  }, [stage]);

  function save() {
    if (!isSound) return setStage('refused');
    if (!saveRule(app, rule)) return explainNoRoom(app);
    setStage('done');
  }

  function remove() {
    if (saved)
      showToast(`Deleted “${saved.name}”`, { action: { label: 'Undo', onPress: deleteRule(app, saved) } });
    setStage('done');
  }

  const footer = (
    <>
      {stage === 'refused' && !isSound && (
        <Text variant="small" tone="danger" align="center">
          Check the fields marked in red.
        </Text>
      )}
      <Button label="Save rule" onPress={save} />
    </>
  );
  return (
    <Screen title={saved ? 'Edit rule' : 'New rule'} leave="close" footer={footer}>
      <Card>
        <CardLabel title={place ? `In ${place.name}` : 'Your rule'} />
        <Text weight="semibold" tone="heading" aria-live="polite">
          {hasSoundTerms ? ruleSentence(rule, units) : 'Finish the rule to see its hours.'}
        </Text>
        {hasSoundTerms && place && <RuleOutlook rule={rule} place={place} />}
      </Card>
      <TextField
        label="Name"
        value={draft.name}
        error={faults.name}
        returnKeyType="done"
        onChangeText={(name) => change({ name })}
      />
      <ConditionFields
        conditions={draft.conditions}
        faults={stage === 'refused' ? faults.conditions : []}
        onChange={(conditions) => setDraft(withConditions(draft, conditions))}
      />
      <ScheduleFields draft={draft} daysFault={faults.days} onChange={change} />
      <NoticeFields draft={draft} onChange={change} />
      {saved && <Button kind="danger" label="Delete rule" onPress={remove} />}
      <LeaveGuard
        when={stage !== 'done' && draft !== opened}
        message="This rule’s changes have not been saved."
      />
    </Screen>
  );
}
