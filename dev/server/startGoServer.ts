import { getTestDatabaseUrl } from './goServerSettings';
import { spawnGoServer } from './spawnGoServer';

export interface GoServer {
  /** The base URL, without a trailing slash. */
  url: string;
  /** Returns the newest sign-in code that the server mailed to `email`. */
  getSignInCode(email: string): Promise<string>;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

/**
 * Starts the Go server on a free loopback port with a new, empty database. `environment` adds server
 * settings, such as `ALLOWED_ORIGINS`. With a cold Go build cache this takes over a minute.
 */
export async function startGoServer(
  environment: Record<string, string> = {},
): Promise<GoServer> {
  const { ready, stop } = spawnGoServer({
    flags: ['-throwaway'],
    environment: {
      DATABASE_URL: getTestDatabaseUrl(),
      LISTEN_ADDRESS: '127.0.0.1:0',
      // Empty values select the Redis stand-in and the disk, whatever the shell has set.
      REDIS_URL: '',
      S3_ENDPOINT: '',
      S3_BUCKET: '',
      S3_ACCESS_KEY_ID: '',
      S3_SECRET_ACCESS_KEY: '',
      ...environment,
    },
    onOutput(line) {
      if (!line.startsWith('Sign-in code')) {
        process.stderr.write(`[server] ${line}\n`);
      }
    },
  });
  const url = await ready;

  return {
    url,
    stop,
    async getSignInCode(email) {
      const response = await fetch(
        `${url}/dev/mail?email=${encodeURIComponent(email)}`,
      );
      if (!response.ok) {
        throw new Error(`No code for ${email}: ${await response.text()}`);
      }
      return ((await response.json()) as { code: string }).code;
    },
  };
}
