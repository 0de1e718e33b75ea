import {
  createContext,
  ReactNode,
  useContext,
  useEffect,
  useMemo,
} from 'react';
import { useStore } from 'react-redux';
import { useAppSelector } from '../hooks/useAppStore';
import type { AppState } from '../store/openStore';
import { updateSyncStatus } from '../store/syncSlice';
import { AccountManager } from '../sync/AccountManager';
import { SyncEngine } from '../sync/SyncEngine';
import { getSyncState, SyncState, SyncStatus } from '../sync/syncStatus';
import { useServices } from './ServicesContext';

export type SyncActions = Pick<SyncEngine, 'syncNow'> &
  Pick<
    AccountManager,
    | 'requestCode'
    | 'verifyCode'
    | 'signOut'
    | 'deleteAccount'
    | 'setServerUrl'
    | 'requireServerUrl'
  >;

const SyncActionsContext = createContext<SyncActions | null>(null);

function createActions(engine: SyncEngine): SyncActions {
  const account = new AccountManager(engine);
  return {
    syncNow: engine.syncNow.bind(engine),
    requestCode: account.requestCode.bind(account),
    verifyCode: account.verifyCode.bind(account),
    signOut: account.signOut.bind(account),
    deleteAccount: account.deleteAccount.bind(account),
    setServerUrl: account.setServerUrl.bind(account),
    requireServerUrl: account.requireServerUrl.bind(account),
  };
}

interface SyncProviderProps {
  children: ReactNode;
}

/** Runs the sync engine while it is mounted. It needs the services and the store above it. */
export function SyncProvider({ children }: SyncProviderProps) {
  const services = useServices();
  const store = useStore<AppState>();
  const engine = useMemo(
    () =>
      new SyncEngine(services, {
        getStatus: () => store.getState().sync,
        updateStatus: changes => store.dispatch(updateSyncStatus(changes)),
      }),
    [services, store],
  );
  const actions = useMemo(() => createActions(engine), [engine]);

  useEffect(() => {
    engine.start();
    return () => {
      engine.stop();
    };
  }, [engine]);

  return <SyncActionsContext value={actions}>{children}</SyncActionsContext>;
}

/** Returns the status, its summary `state` and the actions, whose identities are stable. */
export function useSync(): SyncActions & {
  status: SyncStatus;
  state: SyncState;
} {
  const actions = useContext(SyncActionsContext);
  const status = useAppSelector(state => state.sync);
  if (actions === null) {
    throw new Error('useSync requires a SyncProvider');
  }
  return { ...actions, status, state: getSyncState(status) };
}
