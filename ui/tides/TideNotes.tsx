import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useState } from 'react';
import { datumName, type TideTable } from '@/core/tides/prediction';
import { Button } from '@/ui/primitives/Button';
import { Sheet } from '@/ui/primitives/Sheet';
import { Text } from '@/ui/primitives/Text';

/** What the heights mean, and whom to credit. */
export function TideNotes({ table: { datum, curveEstimated, credit } }: { table: TideTable }) {
  const [showsCredit, setShowsCredit] = useState(false);
  const notes = [
    `Heights are above ${datumName(datum)}, and times are the station’s own.`,
    curveEstimated && 'Only highs and lows are predicted here; the curve between them is estimated.',
    'Wind and storms change the real level. Not for navigation.',
  ];
  return (
    <>
      <Text variant="caption" align="center">
        {notes.filter(Boolean).join(' ')}
      </Text>
      <Button small kind="plain" icon={InfoIcon} label="Source" onPress={() => setShowsCredit(true)} />
      <Sheet title="Source" visible={showsCredit} onClose={() => setShowsCredit(false)}>
        <Text variant="small" selectable>
          {credit}
        </Text>
      </Sheet>
    </>
  );
}
