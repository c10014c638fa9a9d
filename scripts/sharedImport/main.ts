import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { parseOptions, USAGE } from './options';
import { readChartDirectory } from './readChartDirectory';

const PYTHON_PATH = path.resolve(__dirname, '../../server/.venv/bin/python');

/** Returns the exit code of the server command. */
function storeBatch(batchJson: string): number {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(`${PYTHON_PATH} is missing. Run: poetry -C server install`);
  }
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'kvinta.shared_import'], {
    input: batchJson,
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  return status ?? 1;
}

function main(): void {
  const options = parseOptions(process.argv.slice(2));
  if (!options) return console.log(USAGE);

  const batchJson = JSON.stringify(readChartDirectory(options));
  if (options.printsJson) return console.log(batchJson);
  process.exitCode = storeBatch(batchJson);
}

try {
  main();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
