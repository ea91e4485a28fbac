import { useId, useLayoutEffect } from 'react';

import { BaseModal } from './BaseModal';
import { DialogHost } from './Dialog';
import { addLayer, useIsTopLayer } from './modalStack';
import { ToastHost } from './Toast';
import { TouchShield } from './TouchShield';

/** Shows the dialog and the toast while it is the topmost layer. The app's root has one too. */
export function OverlayHost() {
  const id = useId();
  useLayoutEffect(() => addLayer(id), [id]);
  const isTopLayer = useIsTopLayer(id);
  return (
    <>
      {isTopLayer ? <ToastHost /> : null}
      {isTopLayer ? <DialogHost /> : null}
      <TouchShield />
    </>
  );
}

/** A full-screen modal that dialogs and toasts can appear over. */
export function ModalLayer({ children, ...props }) {
  return (
    <BaseModal {...props}>
      {children}
      <OverlayHost />
    </BaseModal>
  );
}
