import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export interface RunningService {
  url: string;
  stop(): Promise<void>;
}

export interface RunningServer extends RunningService {
  /** Closes every connection and resolves when a new process serves the same database. */
  restart(): Promise<void>;
}

export interface ServerOptions {
  /** Defaults to a free port. */
  port?: number;
  /** Whether to load the accounts and songs of dev/seed. Defaults to true. */
  seed?: boolean;
}

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts the real server on a temporary database, which `stop` drops. */
export async function startServer(options: ServerOptions = {}): Promise<RunningServer> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(`${PYTHON_PATH} is missing. Run: poetry -C server install`);
  }
  const { port = await findFreePort(), seed = true } = options;
  const url = getLoopbackUrl(port);
  const flags = ['--temporary-database', ...(seed ? [] : ['--no-seed'])];
  const child = spawn(PYTHON_PATH, ['-m', 'dev.server', ...flags], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitPromise = once(child, 'exit');

  async function stop(): Promise<void> {
    child.kill('SIGINT');
    await exitPromise;
  }

  async function waitForHealth(expectedHealth: boolean): Promise<void> {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while ((await isHealthy(url)) !== expectedHealth) {
      if (child.exitCode !== null) throw new Error(`dev.server exited with code=${child.exitCode}`);
      if (Date.now() > deadline) {
        await stop();
        throw new Error(
          `url=${url} did not reach expectedHealth=${expectedHealth} in ${START_TIMEOUT_MS} ms`,
        );
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async function restart(): Promise<void> {
    child.kill('SIGHUP');
    await waitForHealth(false);
    await waitForHealth(true);
  }

  await waitForHealth(true);
  return { url, stop, restart };
}
