import { Fragment } from 'react';
import { View } from 'react-native';
import { space } from '@/theme/metrics';
import { deferCode, Deferred } from './Deferred';
import { useIsPainted } from './first-paint';
import { Grip } from './Grip';
import type { ReorderListProps } from './SortableRows';

export const reorderCode = deferCode(() => import('./SortableRows'));

const ROWS_IN_SIGHT = 8;

/** Rows that can be dragged are slow to mount, so the screen opens on a still copy of the first few. */
export function ReorderList<Item>(props: ReorderListProps<Item>) {
  const { items, keyOf, renderRow } = props;
  if (useIsPainted())
    return <Deferred code={reorderCode}>{({ SortableRows }) => <SortableRows {...props} />}</Deferred>;
  return (
    <View style={{ gap: space.sm }}>
      {items.slice(0, ROWS_IN_SIGHT).map((item) => (
        <Fragment key={keyOf(item)}>{renderRow(item, <Grip />)}</Fragment>
      ))}
    </View>
  );
}
