// SEED
import { Screen } from '@/ui/primitives/Screen';
import { HazardsToTrack } from '@/ui/tracking/SearchGroups';

export function SearchScreen() {
  return (
    <Screen title="Search">
      <HazardsToTrack />
    </Screen>
  );
}
