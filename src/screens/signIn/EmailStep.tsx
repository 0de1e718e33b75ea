import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import {
  formatServerUrl,
  SERVER_URL_INPUT_PROPS,
} from '../../components/sync/serverAddress';
import {
  Banner,
  Button,
  Row,
  Screen,
  Section,
  Text,
  TextField,
} from '../../components/ui';
import { useSync } from '../../context/SyncContext';
import { ErrorBanner } from './ErrorBanner';
import { StepIntro } from './StepIntro';
import { useSignInRequest } from './useSignInRequest';

interface EmailStepProps {
  initialEmail: string;
  /** True after the user declined to upload this device's data to another account. */
  isUploadDeclined: boolean;
  onBack(): void;
  onCodeSent(email: string): void;
}

export function EmailStep({
  initialEmail,
  isUploadDeclined,
  onBack,
  onCodeSent,
}: EmailStepProps) {
  const { status, setServerUrl, requestCode } = useSync();
  const { isRunning, error, runRequest, clearError } = useSignInRequest();
  const [email, setEmail] = useState(initialEmail);
  const [serverText, setServerText] = useState(status.serverUrl);
  const [isEditingServer, setIsEditingServer] = useState(serverText === '');
  const emailRef = useRef<TextInput>(null);

  function sendCode() {
    runRequest(async () => {
      if (serverText !== status.serverUrl) {
        await setServerUrl(serverText);
      }
      await requestCode(email);
      onCodeSent(email.trim());
    });
  }

  return (
    <Screen
      title="Sign in"
      dialogSize="small"
      onBack={onBack}
      footer={
        <Button
          size="large"
          label="Send code"
          isLoading={isRunning}
          onPress={sendCode}
        />
      }
    >
      <StepIntro icon="cloud-sync-outline" title="Sync your devices">
        No password, just a code by e-mail. Your first sign-in creates your
        account.
      </StepIntro>
      <ErrorBanner error={error} />
      {isUploadDeclined && !error && (
        <Banner message="Nothing was uploaded, and you’re still signed out." />
      )}
      {isEditingServer || error?.target === 'server' ? (
        <TextField
          variant="outlined"
          label="Server address"
          value={serverText}
          error={error?.target === 'server' ? error.message : null}
          {...SERVER_URL_INPUT_PROPS}
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={text => {
            setIsEditingServer(true);
            setServerText(text);
            clearError();
          }}
          onSubmitEditing={() => emailRef.current?.focus()}
        />
      ) : (
        <Section>
          <Row
            icon="server-outline"
            title="Sync server"
            subtitle={formatServerUrl(serverText)}
            trailing={
              <Button
                variant="plain"
                label="Change"
                aria-label="Change server"
                onPress={() => setIsEditingServer(true)}
              />
            }
          />
        </Section>
      )}
      <TextField
        ref={emailRef}
        variant="outlined"
        label="E-mail address"
        placeholder="name@example.com"
        value={email}
        error={error?.target === 'email' ? error.message : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={status.serverUrl !== ''}
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={text => {
          setEmail(text);
          clearError();
        }}
        onSubmitEditing={sendCode}
      />
      <Text variant="caption" color="muted" align="center">
        The lists on this device are combined with those in your account.
      </Text>
    </Screen>
  );
}
