// Usage: npm run dev:memory-server -- [--port N] [--slow MS] [--unreachable] [--refuse STATUS]
import { parseArgs } from 'node:util';
import { startMemoryServer } from './startMemoryServer';

async function runMemoryServer(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      port: { type: 'string', default: '8788' },
      slow: { type: 'string', default: '0' },
      unreachable: { type: 'boolean', default: false },
      refuse: { type: 'string', default: '0' },
    },
  });
  const { url, switches } = await startMemoryServer({
    port: Number(options.port),
    onCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  switches.slow = Number(options.slow);
  switches.unreachable = options.unreachable;
  switches.refuse = Number(options.refuse);
  console.log(`In-memory sync server listening on ${url}`);
  console.log(
    `Change a switch: curl ${url}/dev/switches --data '{"slow":20000,"unreachable":false,"refuse":0}'`,
  );
}

runMemoryServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
