import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Coordinates } from '@/core/geo';
import { explainRefusal } from '@/core/places/place-list';
import { useApp, type App } from '@/state/app';
import { spotNameQuery } from '@/state/map-data';
import { newPlace, savePlace } from '@/state/places';
import { Button } from '@/ui/primitives/Button';
import { haptics } from '@/ui/primitives/haptics';
import { Sheet } from '@/ui/primitives/Sheet';
import { Text } from '@/ui/primitives/Text';
import { TextField } from '@/ui/primitives/TextField';
import { showToast } from '@/ui/primitives/toast';

const LONGEST_NAME = 60;

async function saveSpot(app: App, at: Coordinates, name: string): Promise<void> {
  if (!name) throw new Error('Give this place a name.');
  if (name.length > LONGEST_NAME) throw new Error(`Keep the name to ${LONGEST_NAME} characters.`);
  const area = await app.queries.fetchQuery(spotNameQuery(app, at));
  const refusal = savePlace(app, newPlace(app, { ...area, ...at, name }));
  if (refusal) throw new Error(explainRefusal(refusal, name));
}

interface SaveSpotSheetProps {
  at: Coordinates;
  suggestion: string;
  visible: boolean;
  onClose(): void;
  onSaved(): void;
}

/** What was typed is still there when the sheet is opened again. */
export function SaveSpotSheet({ at, suggestion, visible, onClose, onSaved }: SaveSpotSheetProps) {
  const app = useApp();
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed ?? suggestion;
  const saving = useMutation({
    mutationFn: (name: string) => saveSpot(app, at, name),
    onError: haptics.refusal,
    onSuccess(_nothing, name) {
      haptics.success();
      showToast(`Saved ${name}.`);
      onSaved();
    },
  });
  const submit = () => saving.mutate(text.trim());

  return (
    <Sheet visible={visible} title="Save this spot" onClose={onClose}>
      <Text variant="small" tone="muted">
        Its forecast and alerts will be for this exact position.
      </Text>
      <TextField
        label="Name"
        value={text}
        error={saving.error?.message}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(next) => {
          setTyped(next);
          saving.reset();
        }}
        onSubmitEditing={submit}
      />
      <Button label="Save place" busy={saving.isPending} onPress={submit} />
    </Sheet>
  );
}
