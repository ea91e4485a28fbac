import { useEffect, useId, useLayoutEffect, useState } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { markLayerClosing, waitUntilModalsClosed } from './modalStack';

/** Stays mounted until the platform has finished dismissing the modal. */
function ModalContent({ isClosing, children }) {
  const id = useId();
  useLayoutEffect(() => (isClosing ? markLayerClosing(id) : undefined), [id, isClosing]);
  return <GestureHandlerRootView style={{ flex: 1 }}>{children}</GestureHandlerRootView>;
}

/** A transparent modal that waits for its turn, and keeps its last content while it fades out. */
export function BaseModal({ visible, label, onClose, children }) {
  const [canPresent, setCanPresent] = useState(false);
  const [content, setContent] = useState(children);
  if (visible && content !== children) setContent(children);

  useEffect(() => {
    if (!visible) return undefined;
    let isCurrent = true;
    waitUntilModalsClosed().then(() => isCurrent && setCanPresent(true));
    return () => {
      isCurrent = false;
      setCanPresent(false);
    };
  }, [visible]);

  const isPresented = visible && canPresent;
  return (
    <Modal
      visible={isPresented}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <ModalContent isClosing={!isPresented}>{content}</ModalContent>
    </Modal>
  );
}
