// Usage: tsx scripts/run-concurrently.ts COMMAND...
// Runs shell commands at the same time, and fails if any of them does. Output appears in argument
// order: each command's is buffered until the commands before it have ended.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';

// A command blocks once this much of its output is buffered.
const MAX_BUFFERED_BYTES = 64 * 1024 * 1024;

interface RunningCommand {
  command: string;
  output: PassThrough;
  exitCode: Promise<number | null>;
}

function startCommand(command: string): RunningCommand {
  const child = spawn(command, { shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const output = new PassThrough({ highWaterMark: MAX_BUFFERED_BYTES });
  child.stdout.pipe(output, { end: false });
  child.stderr.pipe(output, { end: false });
  child.once('close', () => output.end());
  return { command, output, exitCode: once(child, 'close').then(([code]) => code) };
}

const runningCommands = process.argv.slice(2).map(startCommand);
const failedCommands: string[] = [];
for (const { command, output, exitCode } of runningCommands) {
  console.log(`\n$ ${command}`);
  output.pipe(process.stdout);
  await finished(output);
  if ((await exitCode) !== 0) failedCommands.push(command);
}

for (const command of failedCommands) console.error(`Command failed: ${command}`);
if (failedCommands.length > 0) process.exitCode = 1;
