import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onCancel,
  ...sheet
}: ConfirmDialogProps) {
  return (
    <Sheet onClose={onCancel} {...sheet}>
      <Text>{message}</Text>
      <Button label={confirmLabel} kind={destructive ? 'danger' : 'primary'} onPress={onConfirm} />
      <Button label={cancelLabel} kind="quiet" onPress={onCancel} />
    </Sheet>
  );
}
