import { deferCode, Deferred } from './Deferred';
import type { ReorderListProps } from './SortableRows';

export const reorderCode = deferCode(() => import('./SortableRows'));

export function ReorderList<Item>(props: ReorderListProps<Item>) {
  return <Deferred code={reorderCode}>{({ SortableRows }) => <SortableRows {...props} />}</Deferred>;
}
