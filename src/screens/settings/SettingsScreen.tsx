import { Row, Screen, Section, SkeletonRows } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useSync } from '../../context/SyncContext';
import type { ScreenProps } from '../../navigation/routes';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { BackupSection } from './BackupSection';
import { PrivacySection } from './PrivacySection';
import { SyncSection } from './SyncSection';
import { useAccountActions } from './useAccountActions';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { appVersion } = useServices().adapters.configuration;
  const { status } = useSync();
  const { deleteAccount, isDeleting } = useAccountActions();
  const isSignedIn = status.email !== null;
  return (
    <Screen title="Settings" dialogSize="medium" onBack={navigation.goBack}>
      {status.isLoaded ? (
        <>
          <SyncSection />
          {!isSignedIn && <BackupSection />}
          <AccountSection />
        </>
      ) : (
        <SkeletonRows rowCount={4} />
      )}
      <AppearanceSection />
      <PrivacySection />
      <Section title="About">
        <Row icon="information-outline" title="Version" value={appVersion} />
      </Section>
      {isSignedIn && (
        <Section footer="Erases the server’s copy. The contacts on your devices stay.">
          <Row
            icon="account-remove-outline"
            title={isDeleting ? 'Deleting account…' : 'Delete account'}
            isDestructive
            isDisabled={isDeleting}
            onPress={deleteAccount}
          />
        </Section>
      )}
    </Screen>
  );
}
