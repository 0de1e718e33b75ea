import { Fragment, useId, useLayoutEffect, useSyncExternalStore } from 'react';
import { getRequestHostId, useOverlayStore, type Host } from './overlayStore';
import { ToastPresenter } from './ToastPresenter';

interface OverlayHostProps {
  kind: Host['kind'];
}

/** Renders the dialogs and the toast that belong to this layer. */
export function OverlayHost({ kind }: OverlayHostProps) {
  const id = useId();
  const store = useOverlayStore();
  const { hosts, dialogs, toast } = useSyncExternalStore(
    store.subscribe,
    store.getState,
  );
  useLayoutEffect(() => store.addHost({ id, kind }), [store, id, kind]);
  return (
    <>
      {toast && getRequestHostId(hosts, toast) === id && (
        <ToastPresenter
          key={`toast-${toast.id}`}
          toast={toast}
          position={kind === 'overlay' ? 'top' : 'bottom'}
        />
      )}
      {dialogs
        .filter(dialog => getRequestHostId(hosts, dialog) === id)
        .map(dialog => (
          <Fragment key={dialog.id}>{dialog.element}</Fragment>
        ))}
    </>
  );
}
