import { useState } from 'react';
import {
  formatServerUrl,
  SERVER_URL_INPUT_PROPS,
} from '../../components/sync/serverAddress';
import { useDialogs, useToast } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { useSync } from '../../context/SyncContext';
import { describeError } from '../../domain/errors';
import { formatCount } from '../../domain/locale';

/** The account's actions, each behind a dialog that states its effect on the device and on the server. */
export function useAccountActions() {
  const sync = useSync();
  const locale = useLocale();
  const { confirm, promptText } = useDialogs();
  const { showToast, showError } = useToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const { email, serverUrl, pendingCount, pendingPhotoCount } = sync.status;

  function describeSignOut(): string {
    const changeCount = pendingCount + pendingPhotoCount;
    const effect =
      'Your contacts stay on this device, and the server keeps its copy. Syncing stops until you sign in again.';
    return changeCount === 0
      ? effect
      : `${effect} ${formatCount(
          changeCount,
          locale,
          'change hasn’t',
          'changes haven’t',
        )} reached the server yet and will wait here.`;
  }

  async function signOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: describeSignOut(),
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await sync.signOut().catch(error => showError(error));
    }
  }

  async function deleteAccount() {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `The account ${email} and all its lists, contacts and photos are erased from the server. This can’t be undone.\n\nYour devices are signed out and keep the contacts they have. Anything that is only on the server is lost.`,
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsDeleting(true);
    try {
      await sync.deleteAccount();
      showToast('Account deleted. Your contacts are still on this device.');
    } catch (error) {
      showError(`Couldn’t delete the account. ${describeError(error)}`);
    } finally {
      setIsDeleting(false);
    }
  }

  function validateServerUrl(text: string): string | null {
    try {
      sync.requireServerUrl(text);
      return null;
    } catch (error) {
      return describeError(error);
    }
  }

  async function changeServer() {
    const text = await promptText({
      title: 'Sync server',
      message: 'The Kithbook server that keeps your devices in step.',
      label: 'Server address',
      initialValue: serverUrl,
      confirmLabel: 'Save',
      inputProps: SERVER_URL_INPUT_PROPS,
      validate: validateServerUrl,
    });
    if (text === null || sync.requireServerUrl(text) === serverUrl) {
      return;
    }
    const isConfirmed =
      email === null ||
      (await confirm({
        title: `Sign out of ${formatServerUrl(serverUrl)}?`,
        message: `Changing the server signs you out. ${describeSignOut()}`,
        confirmLabel: 'Change server',
      }));
    if (isConfirmed) {
      await sync.setServerUrl(text).catch(error => showError(error));
    }
  }

  return { signOut, deleteAccount, isDeleting, changeServer };
}
