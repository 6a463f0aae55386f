import { UnitRows } from '@/ui/editor/UnitRows';
import { Screen } from '@/ui/primitives/Screen';
import { Text } from '@/ui/primitives/Text';

export function UnitsScreen() {
  return (
    <Screen title="Units">
      <UnitRows />
      <Text variant="caption" align="center">
        Cards, maps, widgets and notifications all follow these.
      </Text>
    </Screen>
  );
}
