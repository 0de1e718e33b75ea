import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { SERVER_DIRECTORY } from './goServerSettings';

const LISTENING_PATTERN = /^Sync server listening on (\S+)$/;

export interface GoServerProcess {
  /** Resolves with the base URL. Rejects with the server's output when it exits before it listens. */
  ready: Promise<string>;
  /** Resolves after the server has exited. */
  stop(): Promise<void>;
}

export interface GoServerProcessOptions {
  flags?: string[];
  environment: Record<string, string>;
  /** Receives each line that the server prints once it listens. */
  onOutput(line: string): void;
}

/** Compiles and runs server/cmd/devserver, which exits at the latest when this process does. */
export function spawnGoServer({
  flags = [],
  environment,
  onOutput,
}: GoServerProcessOptions): GoServerProcess {
  const child = spawn(
    'go',
    ['run', './cmd/devserver', '-exit-with-stdin', ...flags],
    { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } },
  );
  const closed = new Promise(resolve => child.on('close', resolve));
  const startupLines: string[] = [];
  let isListening = false;

  const ready = new Promise<string>((resolve, reject) => {
    function handleLine(line: string) {
      const url = LISTENING_PATTERN.exec(line)?.[1];
      if (url) {
        isListening = true;
        resolve(url);
      } else if (isListening) {
        onOutput(line);
      } else {
        startupLines.push(line);
      }
    }
    createInterface(child.stdout).on('line', handleLine);
    createInterface(child.stderr).on('line', handleLine);
    child.on('error', error =>
      reject(new Error(`Cannot run go. Is Go on PATH? (${error.message})`)),
    );
    child.on('close', () => reject(new Error(startupLines.join('\n'))));
  });

  return {
    ready,
    async stop() {
      child.stdin.destroy();
      if (!isListening) {
        child.kill('SIGINT');
      }
      await closed;
    },
  };
}
