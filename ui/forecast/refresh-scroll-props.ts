import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface RefreshScrollProps {
  refreshing: boolean;
  onRefresh(): void;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}
