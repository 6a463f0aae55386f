import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeArea, MAX_SAVED_PLACES, type Place } from '@/core/places/place';
import { explainRefusal } from '@/core/places/place-list';
import { useApp, type App } from '@/state/app';
import { deletePlace, movePlace, savePlace } from '@/state/places';
import { space } from '@/theme/metrics';
import { IconButton } from '@/ui/primitives/Button';
import { Card } from '@/ui/primitives/Card';
import { ReorderList } from '@/ui/primitives/ReorderList';
import { Text } from '@/ui/primitives/Text';
import { showToast } from '@/ui/primitives/toast';

function deleteWithUndo(app: App, place: Place) {
  function undo() {
    const refusal = savePlace(app, place);
    if (refusal) showToast(explainRefusal(refusal, place.name));
  }
  deletePlace(app, place.id);
  showToast(`${place.name} deleted`, { id: place.id, action: { label: 'Undo', onPress: undo } });
}

type PlaceEditorProps = { saved: Place[] } & Pick<ComponentProps<typeof ReorderList>, 'scrollRef'>;

export function PlaceEditor({ saved, scrollRef }: PlaceEditorProps) {
  const app = useApp();
  return (
    <>
      <ReorderList
        items={saved}
        keyOf={({ id }) => id}
        nameOf={({ name }) => name}
        onMove={(place, toIndex) => movePlace(app, place, toIndex)}
        scrollRef={scrollRef}
        renderRow={(place, handle) => (
          <Card style={styles.row}>
            <IconButton
              kind="danger"
              label={`Delete ${place.name}`}
              icon={TrashIcon}
              onPress={() => deleteWithUndo(app, place)}
            />
            <View style={styles.words}>
              <Text variant="heading" maxScale={1.5}>
                {place.name}
              </Text>
              <Text variant="small" tone="muted" maxScale={1.5}>
                {describeArea(place)}
              </Text>
            </View>
            {handle}
          </Card>
        )}
      />
      <Text variant="caption" align="center">
        {saved.length} of {MAX_SAVED_PLACES} places. Drag a handle to change their order.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.md, paddingRight: space.xs },
  words: { flex: 1 },
});
