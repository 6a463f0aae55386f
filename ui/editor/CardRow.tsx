import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { capitalize } from '@/core/format/words';
import type { CardChange, LayoutCard } from '@/core/layout/layout';
import { useCanUse } from '@/state/premium';
import { space } from '@/theme/metrics';
import { CARDS } from '@/ui/cards/registry';
import { Card } from '@/ui/primitives/Card';
import { Icon } from '@/ui/primitives/Icon';
import { openPaywall } from '@/ui/primitives/Lock';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { Toggle } from '@/ui/primitives/Toggle';
import { Touchable } from '@/ui/primitives/Touchable';
import { CardChoices } from './CardChoices';

interface CardRowProps {
  card: LayoutCard;
  handle: ReactNode;
  isOpen: boolean;
  onPress(): void;
  onChange(change: CardChange): void;
}

/** A card in the editor. Hidden, it dims and keeps its place. */
export function CardRow({ card, handle, isOpen, onPress, onChange }: CardRowProps) {
  const { palette, isLargeText } = useTheme();
  const { title, icon, premium } = CARDS[card.type];
  const lockedFeature = useCanUse(premium ?? null) ? undefined : premium;
  const isLevelLocked = !useCanUse(card.detail === 'expanded' ? 'expanded-cards' : null);
  const form = `${capitalize(card.detail)}${card.options && card.detail !== 'compact' ? ` ${card.options.view}` : ''}`;
  const status = !card.visible ? 'Hidden' : lockedFeature ? 'Premium' : form;

  return (
    <Card
      flush
      testID={`editor-${card.type}`}
      style={!card.visible && { backgroundColor: palette.well, boxShadow: 'none' }}
    >
      <View style={styles.row}>
        {handle}
        <Touchable
          aria-label={`${title}, ${status}`}
          aria-expanded={lockedFeature ? undefined : isOpen}
          onPress={() => (lockedFeature ? openPaywall(lockedFeature) : onPress())}
          style={styles.face}
        >
          {!isLargeText && (
            <Icon
              icon={icon}
              size={22}
              tone={card.visible ? 'accent' : 'outline'}
              weight={isOpen ? 'fill' : 'regular'}
            />
          )}
          <View style={styles.words}>
            <Text weight="semibold" tone={card.visible ? 'heading' : 'muted'} maxScale={1.7}>
              {title}
            </Text>
            <View style={styles.status}>
              {(lockedFeature || isLevelLocked) && (
                <Icon icon={LockSimpleIcon} size={12} tone="accent" weight="fill" />
              )}
              <Text variant="caption" maxScale={1.7}>
                {status}
              </Text>
              {!lockedFeature && <Icon icon={isOpen ? CaretUpIcon : CaretDownIcon} size={11} weight="bold" />}
            </View>
          </View>
        </Touchable>
        <Toggle label={`Show ${title}`} value={card.visible} onChange={(visible) => onChange({ visible })} />
      </View>
      {isOpen && <CardChoices card={card} onChange={onChange} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 14 },
  face: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
