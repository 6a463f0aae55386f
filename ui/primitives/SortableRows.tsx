import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import type { AnimatedRef, default as Animated } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { MOTION_MS, space } from '@/theme/metrics';
import { Grip } from './Grip';
import { haptics } from './haptics';

const STEPS: Record<string, number> = { decrement: -1, increment: 1, ArrowUp: -1, ArrowDown: 1 };

interface HandleProps {
  name: string;
  index: number;
  count: number;
  onMove(toIndex: number): void;
}

/** Dragged by a finger, adjusted by a screen reader, or moved with the arrow keys. */
function Handle({ name, index, count, onMove }: HandleProps) {
  function step(action: string) {
    const to = index + (STEPS[action] ?? 0);
    if (to !== index && to >= 0 && to < count) onMove(to);
  }
  function onKeyDown(event: KeyboardEvent) {
    if (event.key in STEPS) event.preventDefault();
    step(event.key);
  }
  return (
    <Sortable.Handle>
      <Grip
        accessible
        tabIndex={0}
        role="slider"
        aria-label={`Reorder ${name}`}
        aria-valuemin={1}
        aria-valuemax={count}
        aria-valuenow={index + 1}
        aria-valuetext={`Position ${index + 1} of ${count}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...Platform.select({ web: { onKeyDown } })}
      />
    </Sortable.Handle>
  );
}

export interface ReorderListProps<Item> {
  items: Item[];
  keyOf(item: Item): string;
  nameOf(item: Item): string;
  /** Draws a row, with its drag handle wherever it belongs. */
  renderRow(item: Item, handle: ReactNode): ReactElement;
  onMove(item: Item, toIndex: number): void;
  /** The page scrolls when a row is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function SortableRows<Item>({
  items,
  keyOf,
  nameOf,
  renderRow,
  onMove,
  scrollRef,
}: ReorderListProps<Item>) {
  return (
    <Sortable.Grid
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) =>
        renderRow(
          item,
          <Handle name={nameOf(item)} index={index} count={items.length} onMove={(to) => onMove(item, to)} />,
        )
      }
      customHandle
      rowGap={space.sm}
      overDrag="vertical"
      dragActivationDelay={0}
      // A quick finger has moved before the drag's first frame, which would call it off.
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      activeItemShadowOpacity={0}
      inactiveItemOpacity={0.7}
      activationAnimationDuration={MOTION_MS}
      dropAnimationDuration={MOTION_MS}
      scrollableRef={scrollRef}
      onDragStart={haptics.tick}
      onOrderChange={haptics.tick}
      onDragEnd={({ fromIndex, toIndex }) => {
        const item = items[fromIndex];
        if (item !== undefined && fromIndex !== toIndex) onMove(item, toIndex);
      }}
    />
  );
}
