/**
 * Starts the Firebase emulators in the background and Expo in the terminal. Both stop on Ctrl-C,
 * or when Expo exits. Arguments go to `expo start`.
 */
import { spawn } from 'node:child_process';
import { openSync } from 'node:fs';

const EMULATOR_LOG_PATH = 'emulators.log';

const logDescriptor = openSync(EMULATOR_LOG_PATH, 'w');
// A separate process group lets one signal reach the Firebase CLI under npm and the shell.
const emulators = spawn('npm', ['run', 'dev:emulators'], {
  detached: true,
  stdio: ['ignore', logDescriptor, logDescriptor],
});
// Expo inherits the terminal, which its QR code and key commands require.
const expo = spawn('npx', ['expo', 'start', 'dev', ...process.argv.slice(2)], { stdio: 'inherit' });

let isStopping = false;

function stopEmulators(): void {
  if (isStopping) return;
  isStopping = true;
  if (emulators.pid && emulators.exitCode === null) process.kill(-emulators.pid, 'SIGINT');
}

console.log(`The Firebase emulators are starting. Their output is in ${EMULATOR_LOG_PATH}.`);
emulators.on('exit', (exitCode) => {
  if (isStopping) return;
  console.error(`The emulators exited with code ${exitCode}, so Friends is unreachable.`);
});
expo.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
  stopEmulators();
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => {
    stopEmulators();
    expo.kill(signal);
  });
}
