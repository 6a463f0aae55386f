import { router } from 'expo-router';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { Button } from '@/ui/primitives/Button';
import { Screen } from '@/ui/primitives/Screen';
import { EmptyState } from '@/ui/primitives/States';

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={CompassIcon}
        title="Nothing here"
        message="This link does not lead anywhere in Petrel."
      >
        <Button label="Go to Forecast" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
