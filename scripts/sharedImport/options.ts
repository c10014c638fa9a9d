import { realpathSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { ImportOptions } from '../../src/chart';

export const USAGE = `Usage: npm run import:shared -- <directory> [options]

Imports the chart files in <directory> and its subdirectories into the shared
database at DATABASE_URL. Another run updates changed songs and deletes none.

  --language sk|cs|en        Language of generated section names (default: en)
  --notation english|german  Whether an ambiguous B is B natural or B flat
                             (default: english for en, otherwise german)
  --encoding <name>          Encoding of every file, such as windows-1250 (default: utf-8)
  --json                     Store nothing; print the input of "python -m kvinta.shared_import"`;

export interface Options extends ImportOptions {
  /** Absolute, with symbolic links resolved. */
  directory: string;
  encoding: string;
  printsJson: boolean;
}

function parseChoice<Choice extends string>(
  name: string,
  value: string,
  choices: Choice[],
): Choice {
  const choice = choices.find(candidate => candidate === value);
  if (!choice) throw new Error(`--${name}=${value} is not one of: ${choices.join(', ')}`);
  return choice;
}

/** Returns null for `--help`, and throws for invalid arguments. */
export function parseOptions(args: string[]): Options | null {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      language: { type: 'string', default: 'en' },
      notation: { type: 'string' },
      encoding: { type: 'string', default: 'utf-8' },
      json: { type: 'boolean', default: false },
      help: { type: 'boolean', default: false },
    },
  });
  if (values.help) return null;
  const [directory] = positionals;
  if (!directory || positionals.length > 1) {
    throw new Error(`Expected 1 directory, received ${positionals.length}.\n\n${USAGE}`);
  }

  const language = parseChoice('language', values.language, ['sk', 'cs', 'en']);
  const notation = values.notation ?? (language === 'en' ? 'english' : 'german');
  return {
    // npm runs scripts in the project root, and puts the caller's directory in INIT_CWD.
    directory: realpathSync(path.resolve(process.env.INIT_CWD ?? '', directory)),
    language,
    defaultNotation: parseChoice('notation', notation, ['english', 'german']),
    encoding: new TextDecoder(values.encoding).encoding,
    printsJson: values.json,
  };
}
