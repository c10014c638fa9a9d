import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { type RunningServer, startServer } from '../../e2e/support/server';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

interface CommandOutput {
  stdout: string;
  stderr: string;
}

export interface ImportServer extends RunningServer {
  /** Runs `npm run import:shared` on this server's database. Rejects on a non-zero exit code. */
  runImport(...args: string[]): Promise<CommandOutput>;
}

/** Starts a server with an empty shared database, so that an import affects no other test. */
export async function startImportServer(): Promise<ImportServer> {
  const server = await startServer({ seed: false });
  const response = await fetch(`${server.url}/dev/database-name`);
  const databaseUrl = new URL(process.env.DATABASE_URL || 'postgresql://localhost');
  databaseUrl.pathname = await response.json();

  function runImport(...args: string[]): Promise<CommandOutput> {
    return promisify(execFile)('npm', ['run', '--silent', 'import:shared', '--', ...args], {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl.href },
    });
  }

  return { ...server, runImport };
}
