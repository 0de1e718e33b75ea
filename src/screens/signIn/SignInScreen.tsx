import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Screen, SkeletonRows } from '../../components/ui';
import { useSync } from '../../context/SyncContext';
import type { ScreenProps } from '../../navigation/routes';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { isLoaded, lastEmail } = useSync().status;
  const [email, setEmail] = useState<string | null>(null);
  const [step, setStep] = useState<'email' | 'code' | 'declined'>('email');
  const [isSignedIn, setIsSignedIn] = useState(false);

  const closeScreen = useCallback(() => {
    // The user can leave while the request is under way.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);

  // The system's Back returns from the code to the e-mail address.
  usePreventRemove(step === 'code' && !isSignedIn, () => setStep('email'));

  useEffect(() => {
    if (isSignedIn) {
      closeScreen();
    }
  }, [isSignedIn, closeScreen]);

  if (!isLoaded) {
    return (
      <Screen title="Sign in" dialogSize="small" onBack={closeScreen}>
        <SkeletonRows rowCount={3} />
      </Screen>
    );
  }
  if (step === 'code' && email !== null) {
    return (
      <CodeStep
        email={email}
        onBack={() => setStep('email')}
        onDeclined={() => setStep('declined')}
        onSignedIn={() => setIsSignedIn(true)}
      />
    );
  }
  return (
    <EmailStep
      initialEmail={email ?? lastEmail ?? ''}
      isUploadDeclined={step === 'declined'}
      onBack={closeScreen}
      onCodeSent={address => {
        setEmail(address);
        setStep('code');
      }}
    />
  );
}
