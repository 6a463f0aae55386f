// SEED
import { AlertsSettingsRow } from '@/ui/alerts/AlertSettingsRows';
import { Screen } from '@/ui/primitives/Screen';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <AlertsSettingsRow />
    </Screen>
  );
}
