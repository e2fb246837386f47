/** `npm run dev`: starts the server, Metro for phones and the browser preview. */
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8792;

function exitWithAdvice(advice: string): never {
  console.error(advice);
  process.exit(1);
}

function checkPrerequisites(): void {
  if (spawnSync('poetry', ['--version']).status !== 0) {
    exitWithAdvice('Poetry is missing. Install it, for example with: pipx install poetry');
  }
  const importCheck = ['-C', 'server', 'run', 'python', '-c', 'import aiosmtpd, dustline'];
  if (spawnSync('poetry', importCheck).status !== 0) {
    exitWithAdvice("The server's packages are missing. Run: poetry -C server install");
  }
}

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return external?.address ?? 'localhost';
}

function printSummary(networkAddress: string, isEmpty: boolean): void {
  const otherLogins = isEmpty ? '' : ', crew@example.com, press@example.com, spectator@example.com';
  console.log(`
Dustline is running. Ctrl-C stops it.

  Browser preview     http://localhost:${PREVIEW_PORT}
  API                 http://localhost:${API_PORT}
  Development build   http://${networkAddress}:${METRO_PORT}  (a phone on this network)
  Test logins         organizer@example.com${otherLogins}
                      Sign-in codes appear in this output.
`);
}

const { values } = parseArgs({ options: { empty: { type: 'boolean', default: false } } });
checkPrerequisites();

const networkAddress = findNetworkAddress();
const demoOptions = values.empty ? '' : '--demo --simulate';
const { commands, result } = concurrently(
  [
    {
      name: 'server',
      command: `poetry -C server run python -m dev.serve --host 0.0.0.0 --port ${API_PORT} ${demoOptions}`,
      // Media addresses must work from a phone too.
      env: { PUBLIC_URL: process.env.PUBLIC_URL ?? `http://${networkAddress}:${API_PORT}` },
    },
    { name: 'metro', command: `expo start --dev-client --port ${METRO_PORT}` },
    { name: 'preview', command: `expo start dev/preview --port ${PREVIEW_PORT}` },
  ].map(({ env, ...command }) => ({
    ...command,
    // Expo's online checks would stop the start on a machine with no network.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  })),
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

commands[0]?.stdout.subscribe((output) => {
  if (output.includes('READY ')) printSummary(networkAddress, values.empty);
});
result.catch(() => {
  process.exitCode = 1;
});
