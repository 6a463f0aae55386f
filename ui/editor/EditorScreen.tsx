import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { changeCard, isSameLayout, moveCard, type CardType, type Layout } from '@/core/layout/layout';
import { presetCards, PRESETS } from '@/core/layout/presets';
import { useApp } from '@/state/app';
import { defaultLayout, saveLayout, TrialUnits } from '@/state/layout';
import { useActivePlace } from '@/state/places';
import { GUTTER, space } from '@/theme/metrics';
import { CARDS } from '@/ui/cards/registry';
import { PillStrip } from '@/ui/detail/PillStrip';
import { Button, IconButton } from '@/ui/primitives/Button';
import { CardLabel } from '@/ui/primitives/Card';
import { useIsPainted } from '@/ui/primitives/first-paint';
import { useIsWide } from '@/ui/primitives/layout';
import { ReorderList } from '@/ui/primitives/ReorderList';
import { goBack, Screen } from '@/ui/primitives/Screen';
import { useTheme } from '@/ui/primitives/theme';
import { CardRow } from './CardRow';
import { useDraft } from './draft';
import { LeaveGuard } from './LeaveGuard';
import { Preview } from './Preview';
import { UnitRows } from './UnitRows';

const PRESET_CARDS = new Map(PRESETS.map((preset) => [preset.name, presetCards(preset)]));
const PRESET_OPTIONS = PRESETS.map(({ name }) => ({ value: name, label: name }));

/** On a phone the preview stands above the list, in miniature. */
const SMALL_PREVIEW = { shareOfHeight: 0.27, zoom: 0.68 };

export function EditorScreen() {
  const app = useApp();
  const place = useActivePlace();
  const { palette, isLargeText } = useTheme();
  const isWide = useIsWide();
  const isPainted = useIsPainted();
  const { height } = useWindowDimensions();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { draft, isChanged, canUndo, change, undo } = useDraft();
  const [openType, setOpenType] = useState<CardType | null>(null);
  const [focus, setFocus] = useState<CardType | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  // Leaving waits for the render in which the guard stands down.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  function save() {
    saveLayout(app, draft);
    setIsSaved(true);
  }
  function edit(part: Partial<Layout>, touched: CardType | null = null) {
    change(part);
    setFocus(touched);
  }

  const [presetName = ''] =
    [...PRESET_CARDS].find(([, cards]) => isSameLayout({ ...draft, cards }, draft)) ?? [];
  const actions = (
    <View style={styles.actions}>
      <IconButton label="Undo" icon={ArrowUUpLeftIcon} disabled={!canUndo} onPress={undo} />
      {isLargeText ? (
        <IconButton label="Save" icon={CheckIcon} kind="primary" onPress={save} />
      ) : (
        <Button small label="Save" onPress={save} />
      )}
    </View>
  );

  return (
    <Screen title="Layout" leave="close" action={actions} scroll={false} width="dashboard">
      <TrialUnits value={draft.units}>
        <View style={[styles.fill, isWide && styles.sideBySide]}>
          {place && (
            <View style={isWide ? styles.widePreview : { height: height * SMALL_PREVIEW.shareOfHeight }}>
              <Preview
                place={place}
                cards={draft.cards}
                focus={focus}
                zoom={isWide ? 1 : SMALL_PREVIEW.zoom}
              />
            </View>
          )}
          <Animated.ScrollView
            ref={scrollRef}
            style={[styles.scroller, !isWide && [styles.underPreview, { borderColor: palette.hairline }]]}
            contentContainerStyle={styles.sections}
          >
            <View style={styles.section}>
              <CardLabel title="Start from" />
              <PillStrip
                label="Preset"
                options={PRESET_OPTIONS}
                value={presetName}
                onChange={(name) => edit({ cards: PRESET_CARDS.get(name) ?? draft.cards })}
              />
            </View>
            <View style={styles.section}>
              <CardLabel title="Cards" />
              <ReorderList
                items={draft.cards}
                keyOf={({ type }) => type}
                nameOf={({ type }) => CARDS[type].title}
                scrollRef={scrollRef}
                onMove={({ type }, toIndex) => edit({ cards: moveCard(draft.cards, type, toIndex) }, type)}
                renderRow={(card, handle) => (
                  <CardRow
                    card={card}
                    handle={handle}
                    isOpen={card.type === openType}
                    onPress={() => {
                      setOpenType(card.type === openType ? null : card.type);
                      setFocus(card.type);
                    }}
                    onChange={(part) => edit({ cards: changeCard(draft.cards, card.type, part) }, card.type)}
                  />
                )}
              />
            </View>
            <View style={styles.section}>
              <CardLabel title="Units" />
              {isPainted && <UnitRows onChange={(units) => change({ units })} />}
            </View>
            <Button kind="quiet" label="Reset to default" onPress={() => edit(defaultLayout(app))} />
          </Animated.ScrollView>
        </View>
      </TrialUnits>
      <LeaveGuard when={isChanged} message="Your forecast will stay as it was when you last saved." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row-reverse', gap: space.xl },
  widePreview: { flex: 1, paddingBottom: space.lg },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  scroller: { flex: 1, marginHorizontal: -GUTTER },
  underPreview: { marginTop: space.md, borderTopWidth: StyleSheet.hairlineWidth },
  sections: { gap: space.xl, padding: GUTTER, paddingBottom: space.xl },
  section: { gap: space.sm },
});
