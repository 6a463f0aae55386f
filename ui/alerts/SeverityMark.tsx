import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WarningOctagonIcon } from 'phosphor-react-native/src/icons/WarningOctagon';
import { StyleSheet, View } from 'react-native';
import type { Level, Severity } from '@/core/alerts/severity';
import { severityColors } from '@/theme/alerts';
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

/** Each severity has its own shape as well as its colour. A watch is an outline with binoculars. */
export function SeverityMark({ severity, level, size = 32 }: Props) {
  const { fill, onFill } = severityColors[severity];
  const isWatch = level === 'watch';
  const Shape = isWatch ? BinocularsIcon : SHAPES[severity];
  const paint = isWatch ? { borderColor: fill, borderWidth: 2 } : { backgroundColor: fill };
  return (
    <View aria-hidden style={[styles.mark, { width: size, height: size }, paint]}>
      <Shape size={Math.round(size * 0.56)} color={isWatch ? fill : onFill} weight="fill" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
