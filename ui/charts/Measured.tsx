import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

/** A view's width. A covered screen measures 0, which is ignored so that nothing redraws behind it. */
export function useMeasuredWidth(guess = 0) {
  const [width, setWidth] = useState(guess);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setWidth(layout.width);
  };
  return [width, onLayout] as const;
}

/** Holds a picture's height, and draws it once its width is known. */
export function Measured({ height, children }: { height: number; children: (width: number) => ReactNode }) {
  const [width, onLayout] = useMeasuredWidth();
  return (
    <View style={{ height }} onLayout={onLayout}>
      {width > 0 && children(width)}
    </View>
  );
}
