import { ErrorState, Screen, useToast } from '../../components/ui';
import { UserError } from '../../domain/errors';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import { shareDatabaseFile } from '../../usecases/ShareDatabaseUseCase';

interface StartupScreenProps {
  adapters: PlatformAdapters;
  /** Null while the database opens. */
  error: unknown;
  onRetry(): void;
}

/** Continues the launch screen while the database opens, and explains a failure to open it. */
export function StartupScreen({
  adapters,
  error,
  onRetry,
}: StartupScreenProps) {
  const { showError } = useToast();
  return (
    <Screen body="plain">
      {error !== null && (
        <ErrorState
          title="Couldn’t open your contacts"
          message={
            error instanceof UserError
              ? error.message
              : 'Nothing was deleted. Check that this device has free space and try again, or share the database file to keep a copy.'
          }
          onRetry={onRetry}
          secondaryAction={{
            label: 'Share the database file',
            onPress: () =>
              shareDatabaseFile(adapters).catch(() =>
                showError('Couldn’t read the database file.'),
              ),
          }}
        />
      )}
    </Screen>
  );
}
