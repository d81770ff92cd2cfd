import { fork, spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';

const serverPort = process.env.PORT || '3000';
const appPort = process.env.APP_PORT || '8081';
const children: ChildProcess[] = [];
let isStopping = false;

function stopChildren(exitCode: number): void {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  for (const child of children) child.kill('SIGTERM');
}

/** Ties the life of `child` to the others': when one exits, all stop. */
function superviseChild(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.once('exit', (exitCode) => stopChildren(exitCode ?? 0));
}

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  );
}

function startExpo(): void {
  console.log(`
Atobanashi
  Browser  http://localhost:${appPort}
  Phone    open http://${findNetworkAddress()}:${appPort} in a development build on this network
  Server   http://localhost:${serverPort}

Sign-in codes are printed here. "npm run sample" adds sample posts. Ctrl-C stops.
`);
  const requireFromApp = createRequire(new URL('../app/package.json', import.meta.url));
  const expoCli = requireFromApp.resolve('expo/bin/cli');
  superviseChild(
    spawn(process.execPath, [expoCli, 'start', '--dev-client', '--port', appPort], {
      cwd: 'app',
      stdio: 'inherit',
      env: {
        // Expo needs no account or internet with these two.
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TELEMETRY: '1',
        MAP_STYLE_URL: '/map/{theme}.json',
        ...process.env,
        SERVER_PORT: serverPort,
      },
    }),
  );
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopChildren(0));

// The fork inherits this process's TypeScript loader. It sends one message, once it listens.
superviseChild(fork('server/dev/main.ts', { env: { ...process.env, PORT: serverPort } })).once(
  'message',
  startExpo,
);
