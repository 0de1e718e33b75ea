// Runs the sync server, Metro and the browser preview until Ctrl-C.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { getDevelopmentDatabaseUrl } from '../server/goServerSettings';
import { spawnGoServer } from '../server/spawnGoServer';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const LOOPBACK_HOST = '127.0.0.1';
const {
  /** The interface of the server and Metro. A phone on the same network needs this machine's address. */
  DEV_HOST: host = LOOPBACK_HOST,
  SERVER_PORT: serverPort = '8787',
  METRO_PORT: metroPort = '8081',
  PREVIEW_PORT: previewPort = '5173',
} = process.env;
const serverUrl = `http://${host}:${serverPort}`;
const previewUrl = `http://${LOOPBACK_HOST}:${previewPort}`;

function printLine(processName: string, line: string) {
  if (line.trim() !== '') {
    console.log(`[${processName}] ${line}`);
  }
}

async function assertPortFree(address: string, port: string, setting: string) {
  const probe = createServer().listen(Number(port), address);
  try {
    await once(probe, 'listening');
  } catch (error) {
    throw new Error(
      `Cannot use port ${port}. Free it, or set ${setting} to another port. (${error})`,
    );
  }
  await once(probe.close(), 'close');
}

function spawnNodeTool(processName: string, toolArguments: string[]) {
  const child = spawn(process.execPath, toolArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, VITE_SERVER_URL: serverUrl },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const stream of [child.stdout, child.stderr]) {
    createInterface(stream).on('line', line => printLine(processName, line));
  }
  return child;
}

function spawnNodeTools(): ChildProcess[] {
  return [
    spawnNodeTool('preview', [
      'node_modules/vite/bin/vite.js',
      '--config=dev/preview/vite.config.mjs',
      '--logLevel=warn',
    ]),
    spawnNodeTool('metro', [
      'node_modules/react-native/cli.js',
      'start',
      `--host=${host}`,
      `--port=${metroPort}`,
      '--no-interactive',
    ]),
  ];
}

async function startDevelopment() {
  await assertPortFree(LOOPBACK_HOST, previewPort, 'PREVIEW_PORT');
  await assertPortFree(host, metroPort, 'METRO_PORT');

  const tools = spawnNodeTools();
  const server = spawnGoServer({
    environment: {
      DATABASE_URL: getDevelopmentDatabaseUrl(),
      LISTEN_ADDRESS: `${host}:${serverPort}`,
      ALLOWED_ORIGINS: `${previewUrl},http://localhost:${previewPort}`,
      PHOTO_DIRECTORY: path.join(PROJECT_DIRECTORY, 'dev/.data/photos'),
    },
    onOutput: line => printLine('server', line),
  });

  let isStopping = false;
  function stopAll() {
    isStopping = true;
    tools.forEach(tool => tool.kill());
    server.stop();
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, stopAll);
  }
  for (const tool of tools) {
    tool.on('exit', exitCode => {
      if (exitCode && !isStopping) {
        process.exitCode = exitCode;
      }
      stopAll();
    });
  }

  console.log(`
  Preview      ${previewUrl}
  Metro        http://${host}:${metroPort}
  Sync server  ${serverUrl} (compiling; sign-in codes are printed here)

  Press Ctrl-C to stop.
`);
  try {
    printLine('server', `Listening on ${await server.ready}`);
  } catch (error) {
    if (!isStopping) {
      `${(error as Error).message}\nThe app runs all the same, without sync.`
        .split('\n')
        .forEach(line => printLine('server', line));
    }
  }
}

startDevelopment().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
