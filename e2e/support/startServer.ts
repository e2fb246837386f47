import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const READY_PREFIX = 'READY ';
const MAX_LOG_LINE_COUNT = 200;

export interface TestServer {
  apiUrl: string;
  /** Holds one JSON file for each message that the server sent by SMTP. */
  mailDirectory: string;
  mediaDirectory: string;
  databaseName: string;
  /** Returns the latest lines of the server's output. */
  getLog(): string;
  stop(): Promise<void>;
}

/** Starts the real API and worker on a free port, with a database that `stop` drops. */
export async function startServer(options: {
  hasDemo: boolean;
  hasSimulator: boolean;
}): Promise<TestServer> {
  const flags = [
    ...(options.hasDemo ? ['--demo'] : []),
    ...(options.hasSimulator ? ['--simulate'] : []),
  ];
  const child = spawn(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['-m', 'dev.serve', '--temporary', '--port=0', ...flags],
    { cwd: SERVER_DIRECTORY, stdio: ['ignore', 'pipe', 'pipe'] },
  );
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill());

  const logLines: string[] = [];
  const getLog = () => logLines.join('\n');

  const readyLine = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (line.startsWith(READY_PREFIX)) resolve(line.slice(READY_PREFIX.length));
        if (logLines.push(line) > MAX_LOG_LINE_COUNT) logLines.shift();
      });
    }
    exit.then(
      () => reject(new Error(`dev.serve exited before it was ready:\n${getLog()}`)),
      reject,
    );
  });

  return {
    ...(JSON.parse(readyLine) as Omit<TestServer, 'getLog' | 'stop'>),
    getLog,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
