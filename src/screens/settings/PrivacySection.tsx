import { Row, Section } from '../../components/ui';

export function PrivacySection() {
  return (
    <Section title="Privacy">
      <Row
        icon="shield-check-outline"
        title="Kithbook collects nothing"
        subtitle="No analytics, ads or tracking. Signed out, your contacts leave this device only in its backup and in what you share."
      />
      <Row
        icon="cloud-lock-outline"
        title="Sync is optional"
        subtitle="Signed in, your e-mail address, lists and photos are kept on your sync server. They are encrypted on the way, but whoever runs the server can read them."
      />
    </Section>
  );
}
