import { OFFICIAL_DATA_SET } from '@/core/data-set';
import { capitalize } from '@/core/format/words';
import { useApp } from '@/state/app';
import { Badge } from '@/ui/primitives/Notice';

/** What to call weather that does not come from the agencies. Null for weather that does. */
export function useDataSetName(): string | null {
  const { dataSet } = useApp().services;
  return dataSet === OFFICIAL_DATA_SET ? null : `${capitalize(dataSet)} weather`;
}

export function DataSetBadge() {
  const name = useDataSetName();
  return name === null ? null : <Badge label={name} tone="warning" />;
}
