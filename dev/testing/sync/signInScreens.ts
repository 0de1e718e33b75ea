import { fireEvent, screen } from '@testing-library/react-native';
import type { GoServer } from '../../server/startGoServer';
import { pressButton } from '../pressButton';

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Goes from Settings to the e-mail step and presses "Send code". */
export async function submitEmail(email: string): Promise<void> {
  await pressButton('Sign in to sync');
  await typeText('E-mail address', email);
  await pressButton('Send code');
}

/** Waits for the code step and enters the code that `server` sent to `email`. */
export async function enterCode(server: GoServer, email: string) {
  await screen.findByLabelText('Sign-in code');
  await typeText('Sign-in code', await server.getSignInCode(email));
}

/** Signs in from Settings and waits for the first sync. */
export async function signIn(server: GoServer, email: string): Promise<void> {
  await submitEmail(email);
  await enterCode(server, email);
  await screen.findByRole('heading', { name: 'Up to date' });
}

/** Returns a configuration that allows HTTP only when `defaultServerUrl` uses it. */
export function createConfiguration(defaultServerUrl: string) {
  const allowsInsecureServer = defaultServerUrl.startsWith('http:');
  return { appVersion: '1.2.3', defaultServerUrl, allowsInsecureServer };
}
