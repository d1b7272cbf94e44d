import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useStore } from 'zustand';

import { useBackButton } from '@/hooks/use-back-button';
import { useLayoutHold } from '@/hooks/use-layout';
import { useIsVisible } from '@/hooks/use-visible';

import { layers, useLayer } from './layers';

/** Covers its screen until Back or Escape. It steps aside while another screen covers that one, and returns with it. */
export default function ModalLayer({
  label,
  transparent,
  onClose,
  children,
}: {
  label: string;
  transparent?: boolean;
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  const visible = useIsVisible();
  const id = useLayer('modal');
  const covered = useStore(layers, ({ modal }) => modal.slice(0, -1).includes(id));
  useBackButton(visible && !covered, onClose);
  useLayoutHold(visible);

  return (
    <Modal
      transparent={transparent}
      visible={visible}
      animationType="none"
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      {children}
    </Modal>
  );
}
