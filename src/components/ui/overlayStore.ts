import { createContext, useContext, type ReactNode } from 'react';
import type { Action } from './Button';

/**
 * iOS presents a modal only from the topmost view controller, and a toast is visible only inside it.
 * So the root, the focused route and every open overlay each mount a host, and a request renders in the topmost one.
 */
export interface Host {
  id: string;
  kind: 'root' | 'route' | 'overlay';
}

interface Request {
  id: number;
  /** The overlay that was on top when the request was made. */
  overlayId?: string;
}

export interface ToastContent {
  message: string;
  action?: Action;
  isError?: boolean;
}

export type ToastRequest = Request & ToastContent;

interface OverlayState {
  hosts: Host[];
  /** Overlays that were closed and that the platform has not removed yet. */
  closingIds: string[];
  dialogs: (Request & { element: ReactNode })[];
  toast: ToastRequest | null;
}

function getTopOverlayId(hosts: Host[]): string | undefined {
  return hosts.filter(({ kind }) => kind === 'overlay').pop()?.id;
}

export function getRequestHostId(
  hosts: Host[],
  { overlayId }: Request,
): string | undefined {
  const host =
    hosts.find(({ id }) => id === overlayId) ??
    hosts.filter(({ kind }) => kind === 'route').pop() ??
    hosts.find(({ kind }) => kind === 'root');
  return host?.id;
}

export function createOverlayStore() {
  let state: OverlayState = {
    hosts: [],
    closingIds: [],
    dialogs: [],
    toast: null,
  };
  let nextRequestId = 1;
  const listeners = new Set<() => void>();

  function updateState(changes: Partial<OverlayState>) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function createRequest(): Request {
    return { id: nextRequestId++, overlayId: getTopOverlayId(state.hosts) };
  }

  return {
    getState: () => state,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Returns the function that removes `host`. */
    addHost(host: Host) {
      updateState({ hosts: [...state.hosts, host] });
      return () =>
        updateState({ hosts: state.hosts.filter(other => other !== host) });
    },
    /** Returns the function that ends the closing state of `id`. */
    markClosing(id: string) {
      updateState({ closingIds: [...state.closingIds, id] });
      return () =>
        updateState({
          closingIds: state.closingIds.filter(other => other !== id),
        });
    },
    /** Returns the function that removes the dialog. */
    addDialog(element: ReactNode) {
      const dialog = { ...createRequest(), element };
      updateState({ dialogs: [...state.dialogs, dialog] });
      return () =>
        updateState({
          dialogs: state.dialogs.filter(other => other !== dialog),
        });
    },
    showToast(content: ToastContent) {
      updateState({ toast: { ...content, ...createRequest() } });
    },
    clearToast(id: number) {
      if (state.toast?.id === id) {
        updateState({ toast: null });
      }
    },
  };
}

export type OverlayStore = ReturnType<typeof createOverlayStore>;

export const OverlayStoreContext = createContext<OverlayStore | null>(null);

export function useOverlayStore(): OverlayStore {
  const store = useContext(OverlayStoreContext);
  if (!store) {
    throw new Error('useOverlayStore must be called inside a UiProvider');
  }
  return store;
}
