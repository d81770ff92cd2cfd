import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { dropDatabase } from '../../dev/databases';
import { startPushService } from './push-service';
import { startSmtpInbox } from './smtp-inbox';
import { createTestDatabase, STALL_TOLERANT_SETTINGS } from './test-database';

const ENTRY_PATH = fileURLToPath(new URL('../../dist/main.js', import.meta.url));
const LISTENING_PATTERN = /Server listening at (http:\/\/[\d.:]+)/;

/** Runs the production build as a child process, and resolves once it listens. */
export async function startServerProcess(settings: Record<string, string>) {
  const pushService = await startPushService();
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      MAIL_FROM: 'test@atobanashi.example',
      JWT_SECRET: 'test-secret-of-at-least-32-characters',
      TRUST_PROXY: '127.0.0.1',
      EXPO_PUSH_ORIGIN: pushService.origin,
      ...settings,
    },
  });
  child.once('close', pushService.close);
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        const listeningUrl = LISTENING_PATTERN.exec(line)?.[1];
        if (listeningUrl) resolve(listeningUrl);
      });
    }
    exitCode.then((code) =>
      reject(new Error(`Server exited with code ${code}:\n${logLines.join('\n')}`)),
    );
  });

  /** Resolves with the exit code. */
  function stopProcess(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }
  return { url, pid: child.pid, logLines, stopProcess };
}

/** Runs the production build on a new database, with mail delivered over SMTP. */
export async function startProductionStack(settings: Record<string, string> = {}) {
  const databaseUrl = await createTestDatabase();
  const inbox = await startSmtpInbox();
  const server = await startServerProcess({
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    DATABASE_POOL_SIZE: '4',
    ...STALL_TOLERANT_SETTINGS,
    ...settings,
  });
  async function stopStack() {
    await server.stopProcess();
    await inbox.close();
    await dropDatabase(databaseUrl);
  }
  return { ...server, databaseUrl, smtpUrl: inbox.url, mails: inbox.mails, stopStack };
}
