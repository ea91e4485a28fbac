import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createLazyOverlay } from './lazyOverlay';
import { DISMISSAL_TIMEOUT_MS, markLayerClosing, waitUntilModalsClosed } from './modalStack';
import { activateTouchShield } from './TouchShield';

/** The enclosing modal's `{isOpen, isShown, addChild}`, or null outside any. */
export const ModalContext = createContext(null);

/** Stays mounted until the platform has finished dismissing the modal. */
function ModalContent({ isOpen, isShown, addChild, children }) {
  const id = useId();
  const addToParent = use(ModalContext)?.addChild;
  const context = useMemo(() => ({ isOpen, isShown, addChild }), [isOpen, isShown, addChild]);
  useLayoutEffect(() => (isOpen ? undefined : markLayerClosing(id)), [id, isOpen]);

  useLayoutEffect(() => {
    if (!addToParent) return undefined;
    const removeFromParent = addToParent(id);
    const timer = isOpen ? null : setTimeout(removeFromParent, DISMISSAL_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      removeFromParent();
    };
  }, [addToParent, id, isOpen]);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ModalContext value={context}>{children}</ModalContext>
    </GestureHandlerRootView>
  );
}

/** @returns {[boolean, (id: string) => () => void]} `hasChildModal`, and the function to add one. */
function useChildModals() {
  const [childIds, setChildIds] = useState([]);
  const addChild = useCallback((id) => {
    setChildIds((ids) => [...ids, id]);
    return () => setChildIds((ids) => ids.filter((otherId) => otherId !== id));
  }, []);
  return [childIds.length > 0, addChild];
}

/**
 * A transparent modal. It opens once no other is closing, and keeps its last content while it fades
 * out. The modals inside it close first: asked to dismiss a modal that presents another, iOS
 * dismisses only the other.
 */
export const BaseModal = createLazyOverlay(function BaseModal({
  visible,
  label,
  onClose,
  children,
}) {
  const isParentOpen = use(ModalContext)?.isOpen ?? true;
  const [hasChildModal, addChild] = useChildModals();
  const [canPresent, setCanPresent] = useState(false);
  const [isShown, setIsShown] = useState(false);
  const [content, setContent] = useState(children);
  if (visible && content !== children) setContent(children);
  const isOpen = visible && isParentOpen;
  const shouldPresent = isOpen || hasChildModal;

  useEffect(() => {
    if (!shouldPresent) return undefined;
    let isCurrent = true;
    activateTouchShield();
    waitUntilModalsClosed().then(() => isCurrent && setCanPresent(true));
    return () => {
      isCurrent = false;
      setCanPresent(false);
      setIsShown(false);
      activateTouchShield();
    };
  }, [shouldPresent]);

  return (
    <Modal
      visible={shouldPresent && canPresent}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      <ModalContent isOpen={isOpen && canPresent} isShown={isShown} addChild={addChild}>
        {content}
      </ModalContent>
    </Modal>
  );
});
