import { formatServerUrl } from '../../components/sync/serverAddress';
import { Row, Section } from '../../components/ui';
import { useSync } from '../../context/SyncContext';
import { useAccountActions } from './useAccountActions';

export function AccountSection() {
  const { email, serverUrl } = useSync().status;
  const { changeServer, signOut } = useAccountActions();
  return (
    <Section title="Account">
      {email !== null && (
        <Row icon="account-outline" title="Signed in as" subtitle={email} />
      )}
      <Row
        icon="server-outline"
        title="Sync server"
        subtitle={formatServerUrl(serverUrl) || 'Not set'}
        hasChevron
        onPress={changeServer}
      />
      {email !== null && (
        <Row
          variant="action"
          icon="logout"
          title="Sign out"
          onPress={signOut}
        />
      )}
    </Section>
  );
}
