import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { Alert } from '@/core/alerts/alert';
import type { Place } from '@/core/places/place';
import { Card, CardLabel } from '@/ui/primitives/Card';
import { Text } from '@/ui/primitives/Text';

interface Props {
  alert: Alert;
  place: Place | null;
}

export function AlertArea({ alert }: Props) {
  if (!alert.areaPolygon && !alert.areaName) return null;
  return (
    <Card>
      <CardLabel title="Area" icon={MapTrifoldIcon} />
      <Text variant="small">{alert.areaName}</Text>
    </Card>
  );
}
