import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WarningOctagonIcon } from 'phosphor-react-native/src/icons/WarningOctagon';
import { StyleSheet, View } from 'react-native';
import type { Level, Severity } from '@/core/alerts/severity';
import { severityColors, watchInk } from '@/theme/alerts';
import { radius } from '@/theme/metrics';
import type { IconShape } from '@/ui/primitives/Icon';

const SHAPES: Record<Severity, IconShape> = {
  minor: InfoIcon,
  moderate: WarningCircleIcon,
  severe: WarningIcon,
  extreme: WarningOctagonIcon,
};

interface Props {
  severity: Severity;
  level?: Level;
  size?: number;
}

/** Each severity has its own shape as well as its colour. A watch is pale, with binoculars. */
export function SeverityMark({ severity, level, size = 32 }: Props) {
  const { fill, onFill, onBanner } = severityColors[severity];
  const isWatch = level === 'watch';
  const Shape = isWatch ? BinocularsIcon : SHAPES[severity];
  const paint = isWatch ? { backgroundColor: onBanner } : { backgroundColor: fill };
  return (
    <View aria-hidden style={[styles.mark, { width: size, height: size }, paint]}>
      <Shape size={Math.round(size * 0.64)} color={isWatch ? watchInk : onFill} weight="bold" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
