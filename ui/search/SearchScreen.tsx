import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import type { Locality } from '@/core/places/place';
import { explainRefusal, type Refusal } from '@/core/places/place-list';
import { searchTextOf } from '@/core/places/search-text';
import { LONGEST_SEARCH } from '@/core/search';
import { useApp } from '@/state/app';
import { newPlace, savePlace, usePlaces } from '@/state/places';
import { space } from '@/theme/metrics';
import { Button, IconButton } from '@/ui/primitives/Button';
import { haptics } from '@/ui/primitives/haptics';
import { Notice } from '@/ui/primitives/Notice';
import { Screen } from '@/ui/primitives/Screen';
import { TextField } from '@/ui/primitives/TextField';
import { useTheme } from '@/ui/primitives/theme';
import { HazardsToTrack } from '@/ui/tracking/SearchGroups';
import { openPlace } from './open-place';
import { PlaceEditor } from './PlaceEditor';
import { PlaceGlances } from './PlaceGlances';
import { SearchResults } from './SearchResults';

export function SearchScreen() {
  const app = useApp();
  const { isLargeText } = useTheme();
  const saved = usePlaces().filter((place) => !place.isCurrentLocation);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [text, setText] = useState('');
  const [isEditing, setEditing] = useState(false);
  const [refused, setRefused] = useState<(Refusal & { name: string }) | null>(null);
  const query = searchTextOf(text);
  if (isEditing && saved.length === 0) setEditing(false);

  function type(typed: string) {
    setText(typed);
    setRefused(null);
    setEditing(false);
  }

  function add(locality: Locality) {
    const place = newPlace(app, locality);
    const refusal = savePlace(app, place);
    if (refusal) {
      haptics.refusal();
      return setRefused({ ...refusal, name: place.name });
    }
    haptics.success();
    type('');
    openPlace(app, place);
  }

  function resolve(refusal: Refusal) {
    type('');
    if (refusal.reason === 'full') setEditing(true);
    else openPlace(app, refusal.existing);
  }

  return (
    <Screen
      title="Search"
      scrollRef={scrollRef}
      action={
        query === '' &&
        saved.length > 0 && (
          <Button
            small
            kind={isEditing ? 'primary' : 'quiet'}
            label={isEditing ? 'Done' : 'Edit'}
            aria-label={isEditing ? 'Done' : 'Edit places'}
            onPress={() => setEditing(!isEditing)}
          />
        )
      }
      pinned={
        <>
          <TextField
            hideLabel
            label="Search for a place, hurricane or fire"
            placeholder={isLargeText ? 'Find a place' : 'Place, ZIP code, storm or fire'}
            icon={MagnifyingGlassIcon}
            value={text}
            onChangeText={type}
            maxLength={LONGEST_SEARCH}
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="search"
            trailing={
              text !== '' && (
                <IconButton
                  kind="plain"
                  label="Clear search"
                  icon={XIcon}
                  onPress={() => type('')}
                  style={styles.clear}
                />
              )
            }
          />
          {refused && (
            <Notice
              tone="warning"
              message={explainRefusal(refused, refused.name)}
              action={{
                label: refused.reason === 'full' ? 'Edit places' : `Open ${refused.existing.name}`,
                onPress: () => resolve(refused),
              }}
            />
          )}
        </>
      }
    >
      {query !== '' && <SearchResults query={query} onPick={add} />}
      {query === '' && isEditing && <PlaceEditor saved={saved} scrollRef={scrollRef} />}
      {query === '' && !isEditing && (
        <>
          <PlaceGlances />
          <HazardsToTrack />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -space.md } });
