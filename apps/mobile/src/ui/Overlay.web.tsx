import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { onBack } from './back';
import type { OverlayProps } from './Overlay';

export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  // Otherwise the browser's Back would leave the screen beneath, and whatever was typed here.
  const close = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => onBack(() => close()), []);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
