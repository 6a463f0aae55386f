import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { conditionOf, type ConditionId } from '@/core/forecast/conditions';
import { radius } from '@/theme/metrics';
import { skyWashes, type SkyMood } from '@/theme/sky';
import { useTheme } from '@/ui/primitives/theme';

const DRY_DAY_MOODS: Partial<Record<ConditionId, SkyMood>> = {
  clear: 'sunny',
  mostlyClear: 'sunny',
  partlyCloudy: 'fair',
  haze: 'dusty',
  smoke: 'dusty',
};

function moodOf(condCode: number | null, isDay: boolean): SkyMood {
  const condition = conditionOf(condCode);
  if (!condition) return 'grey';
  if (condition.falls) return condition.falls === 'rain' ? 'wet' : 'wintry';
  return isDay ? (DRY_DAY_MOODS[condition.id] ?? 'grey') : 'night';
}

/** Tints a card's upper corner with the sky's colour. */
export function SkyWash({ condCode, isDay }: { condCode: number | null; isDay: boolean }) {
  const { palette, scheme } = useTheme();
  return (
    <LinearGradient
      colors={[skyWashes[scheme][moodOf(condCode, isDay)], palette.card]}
      start={{ x: 1, y: 0 }}
      end={{ x: 0.35, y: 0.9 }}
      locations={[0, 0.8]}
      style={styles.wash}
    />
  );
}

const styles = StyleSheet.create({ wash: { position: 'absolute', inset: 0, borderRadius: radius.card } });
