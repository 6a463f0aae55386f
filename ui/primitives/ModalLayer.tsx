import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface ModalLayerProps {
  visible: boolean;
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** A clear layer over the whole screen, which Escape and Android's back button close. */
export function ModalLayer({ visible, label, onClose, children }: ModalLayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={label}
      visible={visible}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
