import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { describeArea, type Locality } from '@/core/places/place';
import { refusalToSave } from '@/core/places/place-list';
import { usePlaces } from '@/state/places';
import { useSearch } from '@/state/search';
import { useDelayed } from '@/ui/primitives/delayed';
import { Icon } from '@/ui/primitives/Icon';
import { Row, RowGroup } from '@/ui/primitives/Row';
import { EmptyState, ErrorState, LoadingState } from '@/ui/primitives/States';
import { HazardResults } from '@/ui/tracking/SearchGroups';

const TYPING_PAUSE_MS = 150;

export function SearchResults({ query, onPick }: { query: string; onPick(locality: Locality): void }) {
  const saved = usePlaces();
  const searched = useDelayed(query, TYPING_PAUSE_MS);
  const { data, isError, isPlaceholderData, refetch } = useSearch(searched);
  const isEmpty = !data || data.places.length + data.storms.length + data.fires.length === 0;

  if (isError && !data) return <ErrorState title="Search needs a connection" onRetry={refetch} />;
  if (!data || (isEmpty && isPlaceholderData)) return <LoadingState label="Searching" />;
  if (isEmpty)
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="Nothing found"
        message={data.notice ?? 'Check the spelling, or try a nearby town, a US ZIP code or coordinates.'}
      />
    );

  return (
    <>
      {data.places.length > 0 && (
        <RowGroup title="Places">
          {data.places.map((found) => {
            const isSaved = refusalToSave(saved, found)?.reason === 'duplicate';
            const fullName = [found.name, describeArea(found)].filter(Boolean).join(', ');
            return (
              <Row
                key={`${found.name} ${found.lat} ${found.lon}`}
                title={found.name}
                detail={describeArea(found)}
                aria-label={isSaved ? `${fullName}, saved` : `Add ${fullName}`}
                trailing={
                  <Icon
                    icon={isSaved ? CheckIcon : PlusIcon}
                    tone={isSaved ? 'good' : 'accent'}
                    weight="bold"
                  />
                }
                onPress={() => onPick(found)}
              />
            );
          })}
        </RowGroup>
      )}
      <HazardResults storms={data.storms} fires={data.fires} />
    </>
  );
}
