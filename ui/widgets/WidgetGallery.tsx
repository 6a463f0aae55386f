import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { viewAt, WIDGET_KINDS, type WidgetKind } from '@/core/widgets/payload';
import { useApp } from '@/state/app';
import { useNow } from '@/state/now';
import { useCanUse } from '@/state/premium';
import { chooseForWidgets, useWidgetChoices, useWidgetContent } from '@/state/widgets';
import { space } from '@/theme/metrics';
import { Button } from '@/ui/primitives/Button';
import { Card } from '@/ui/primitives/Card';
import { Lock } from '@/ui/primitives/Lock';
import { ChoicePills } from '@/ui/primitives/ChoicePills';
import { Text } from '@/ui/primitives/Text';
import { HomePreview } from './HomePreview';
import { LockPreview } from './LockPreview';

const LABELS: Record<WidgetKind, string> = { small: 'Small', medium: 'Medium', lock: 'Lock Screen' };

/** Each kind as it would look now, and which of them is the free one. */
export function WidgetGallery() {
  const app = useApp();
  const { freeKind } = useWidgetChoices();
  const [kind, setKind] = useState(freeKind);
  const hasAll = useCanUse('all-widgets');
  const [payload, nowMs] = [useWidgetContent(), useNow()];
  // The free kind's timeline is never locked, so it shows what lies behind another's lock.
  const view = payload && viewAt(payload, freeKind, nowMs);
  const kinds = WIDGET_KINDS.filter((each) => each !== 'lock' || app.services.system.platform !== 'android');

  return (
    <>
      <ChoicePills<WidgetKind>
        label="Widget"
        value={kind}
        onChange={setKind}
        options={kinds.map((value) => ({ value, label: LABELS[value] }))}
      />
      <View
        accessible
        role="img"
        aria-label={`${LABELS[kind]} widget: ${view?.shows === 'weather' ? view.spoken : (view?.title ?? 'loading')}`}
        style={styles.stage}
      >
        {view &&
          (kind === 'lock' ? (
            <LockPreview view={view} />
          ) : (
            <HomePreview view={view} isMedium={kind === 'medium'} />
          ))}
      </View>
      {!hasAll && (
        <Card>
          <Text weight="semibold" tone="heading">
            {kind === freeKind ? 'This is your free widget' : `Your free widget is ${LABELS[freeKind]}`}
          </Text>
          <Lock feature="all-widgets" />
          {kind !== freeKind && (
            <Button
              small
              kind="secondary"
              label="Make this the free one"
              onPress={() => chooseForWidgets(app, { freeKind: kind })}
              style={styles.swap}
            />
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { minHeight: 190, alignItems: 'center', justifyContent: 'center', paddingVertical: space.sm },
  swap: { alignSelf: 'flex-start', maxWidth: '100%' },
});
