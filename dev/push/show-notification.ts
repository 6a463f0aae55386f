import { Alert } from 'react-native';
import type { ShownMessage } from './protocol';

export function showNotification(
  { title, body }: ShownMessage,
  _collapseId: string,
  onTap: () => void,
): void {
  Alert.alert(title, body, [{ text: 'Dismiss' }, { text: 'Open', onPress: onTap }]);
}
