import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { LayoutCard } from '@/core/layout/layout';
import { PREMIUM_FEATURES } from '@/core/premium/features';
import { useCanUse } from '@/state/premium';
import { CARD_PADDING, radius, space } from '@/theme/metrics';
import { openDetail } from '@/ui/detail/links';
import { Card, CardLabel, Divider } from '@/ui/primitives/Card';
import { Icon } from '@/ui/primitives/Icon';
import { Lock, LockBadge, openPaywall } from '@/ui/primitives/Lock';
import { Text } from '@/ui/primitives/Text';
import { Touchable } from '@/ui/primitives/Touchable';
import { CardBoundary } from './CardBoundary';
import type { CardProps, PlaceWeather } from './definition';
import { CARDS } from './registry';

const FULL_TITLE_FROM = 168;

function ExpandedLock({ title }: { title: string }) {
  return (
    <View style={styles.expandedLock}>
      <Divider />
      <Touchable
        aria-label={`Unlock with Premium: expanded ${title}`}
        onPress={() => openPaywall('expanded-cards')}
        style={styles.lockRow}
      >
        <Text variant="small" tone="muted" style={styles.lockWords}>
          Chart and more rows
        </Text>
        <LockBadge />
      </Touchable>
    </View>
  );
}

type CardFrameProps = PlaceWeather & Pick<LayoutCard, 'type' | 'detail' | 'options'> & { width: number };

/** What every card shares: its label, its press, its lock, and a wall around its crashes. */
export const CardFrame = memo(function CardFrame({ type, detail: asked, width, ...given }: CardFrameProps) {
  const { title, shortTitle = title, icon, premium, detail, Body, LockedPicture } = CARDS[type];
  const lockedFeature = useCanUse(premium ?? null) ? undefined : premium;
  const level = useCanUse(asked === 'expanded' ? 'expanded-cards' : null) ? asked : 'standard';
  const isCompact = level === 'compact';
  const props: CardProps = { ...given, level, width: width - 2 * CARD_PADDING };

  function open() {
    if (lockedFeature) openPaywall(lockedFeature);
    else if ('open' in detail) detail.open(given.place);
    else if ('topic' in detail) openDetail(given.place, detail.topic, detail.range);
    else openDetail(given.place, type);
  }

  // A larger card holds controls of its own, so there the caret is the button that a screen reader meets.
  return (
    <Pressable
      testID={`card-${type}`}
      role={isCompact ? 'button' : undefined}
      accessible={isCompact}
      tabIndex={isCompact ? 0 : -1}
      onPress={open}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <Card style={styles.card}>
        <CardLabel icon={icon} title={width < FULL_TITLE_FROM ? shortTitle : title} />
        {!isCompact && !lockedFeature && (
          <Touchable aria-label={`${title} details`} onPress={open} style={styles.caret}>
            <Icon icon={CaretRightIcon} size={14} weight="bold" />
          </Touchable>
        )}
        <CardBoundary resetKey={given.outlook}>
          {!lockedFeature && <Body {...props} />}
          {lockedFeature && isCompact && (
            <View style={styles.compactLock}>
              <Text variant="small">{PREMIUM_FEATURES[lockedFeature].benefit}</Text>
              <LockBadge />
            </View>
          )}
          {lockedFeature && !isCompact && (
            <>
              {LockedPicture && <LockedPicture />}
              <Lock feature={lockedFeature} />
            </>
          )}
        </CardBoundary>
        {!lockedFeature && level !== asked && <ExpandedLock title={title} />}
      </Card>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radius.card },
  pressed: { opacity: 0.8 },
  caret: { position: 'absolute', top: 3, right: 2, alignItems: 'center', justifyContent: 'center' },
  compactLock: { flexGrow: 1, alignItems: 'flex-start', justifyContent: 'space-between', gap: space.sm },
  expandedLock: { marginBottom: -space.sm, gap: space.xs },
  lockRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lockWords: { flex: 1 },
});
