import { createContext, useContext, useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

let showing = 0;

const CoverBeneath = createContext(null);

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

  // A screen reader must find only the topmost layer.
  const [covered, setCovered] = useState(false);
  const coverBeneath = useContext(CoverBeneath);
  useEffect(() => {
    coverBeneath?.(true);
    return () => coverBeneath?.(false);
  }, [coverBeneath]);

  if (aboveAnother && Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={onClose}
    >
      <CoverBeneath value={setCovered}>{children}</CoverBeneath>
    </Modal>
  );
}
