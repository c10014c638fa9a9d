// Usage, from the repository root: node .ci/checkBundleSources.mjs SOURCE_MAP_PATH
// Fails if the bundle contains a module from dev/.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { argv } from 'node:process';

const sourceMapPath = argv[2];
const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
const sourcePaths = sources.map(source => path.relative('.', source));
const devPaths = sourcePaths.filter(sourcePath => sourcePath.startsWith('dev/'));

// With another path format, the filter would match nothing and the check would always pass.
assert(sourcePaths.includes('index.js'), `sourceMapPath=${sourceMapPath} does not list index.js`);
assert(devPaths.length === 0, `The release bundle contains ${devPaths.join(', ')}`);
