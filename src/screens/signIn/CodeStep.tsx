import { useState } from 'react';
import { formatServerUrl } from '../../components/sync/serverAddress';
import {
  Button,
  Screen,
  Text,
  useDialogs,
  useToast,
} from '../../components/ui';
import { useSync } from '../../context/SyncContext';
import type { PreviousAccount } from '../../sync/AccountManager';
import { createThemedStyles } from '../../theme';
import { CodeInput } from './CodeInput';
import { CODE_LENGTH } from './codeText';
import { ErrorBanner } from './ErrorBanner';
import { StepIntro } from './StepIntro';
import { useCountdown } from './useCountdown';
import { useSignInRequest } from './useSignInRequest';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onBack(): void;
  /** The user declined to upload this device's data to another account. */
  onDeclined(): void;
  onSignedIn(): void;
}

export function CodeStep({
  email,
  onBack,
  onDeclined,
  onSignedIn,
}: CodeStepProps) {
  const styles = useStyles();
  const { status, requestCode, verifyCode } = useSync();
  const { confirm } = useDialogs();
  const { showToast } = useToast();
  const { isRunning, error, runRequest, clearError } = useSignInRequest();
  const { secondsLeft, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const needsNewCode =
    error?.failure === 'codeExpired' ||
    error?.failure === 'codeAttemptsExceeded';

  function confirmAccountChange(previous: PreviousAccount) {
    const formatAccount = (account: PreviousAccount) =>
      previous.serverUrl === status.serverUrl
        ? account.email
        : `${account.email} on ${formatServerUrl(account.serverUrl)}`;
    const nextAccount = formatAccount({ email, serverUrl: status.serverUrl });
    return confirm({
      title: 'Upload to a different account?',
      message: `The contacts on this device were synced with an earlier account, ${formatAccount(
        previous,
      )}. Signing in uploads all of them to ${nextAccount}, and adds that account’s contacts to this device.`,
      confirmLabel: 'Upload and sign in',
    });
  }

  async function submitCode(digits: string) {
    const requestError = await runRequest(async () => {
      if (await verifyCode(email, digits, confirmAccountChange)) {
        onSignedIn();
      } else {
        onDeclined();
      }
    });
    // After any other failure the code is still valid, and "Sign in" sends it again.
    if (requestError?.target === 'code') {
      setCode('');
    }
  }

  function changeCode(digits: string) {
    setCode(digits);
    clearError();
    if (digits.length === CODE_LENGTH && digits !== code) {
      submitCode(digits);
    }
  }

  function resendCode() {
    runRequest(async () => {
      await requestCode(email);
      setCode('');
      restartCountdown();
      showToast('New code sent');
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
          label="Sign in"
          isLoading={isRunning}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepIntro icon="email-outline" title="Check your e-mail">
        Enter the six-digit code sent to{' '}
        <Text color="text" weight="medium">
          {email}
        </Text>
      </StepIntro>
      <CodeInput
        code={code}
        error={error?.target === 'code' ? error.message : null}
        onChange={changeCode}
        onSubmit={() => code.length === CODE_LENGTH && submitCode(code)}
      />
      <ErrorBanner error={error} />
      {secondsLeft > 0 && !needsNewCode ? (
        <Text color="muted" align="center" isTabular style={styles.countdown}>
          {`Send a new code in 0:${String(secondsLeft).padStart(2, '0')}`}
        </Text>
      ) : (
        <Button
          variant={needsNewCode ? 'tinted' : 'plain'}
          label="Send a new code"
          onPress={resendCode}
          style={styles.resend}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  countdown: { paddingVertical: spacing.md },
  resend: { alignSelf: 'center' },
}));
