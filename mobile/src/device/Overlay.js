import { useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

let showing = 0;

/**
 * A layer over the whole app, from edge to edge. iOS freezes when two Modals close together or open side by side, so
 * there only the first is one. Those above it cover the system's pickers too, and must not open any.
 */
export function Overlay({ title, onClose, children }) {
  const [aboveAnother] = useState(showing > 0);
  useEffect(() => {
    showing++;
    return () => void showing--;
  }, []);

  if (aboveAnother && Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
