import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findBundleProblems } from './findBundleProblems';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

function exportBundle(platform: string, outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm, and bytecode adds nothing to this check.
  const flags = [
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
    '--source-maps',
    '--no-bytecode',
    '--max-workers',
    '2',
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...flags], {
    cwd: REPOSITORY_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

function readSourcePaths(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap(
      (filePath): string[] =>
        JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8')).sources,
    );
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), `ambavi-${platform}-`));
  try {
    exportBundle(platform, outputDirectory);
    const sourcePaths = readSourcePaths(outputDirectory);
    const problems = findBundleProblems(sourcePaths);
    for (const problem of problems) console.error(`${platform}: ${problem}`);
    if (problems.length > 0) process.exitCode = 1;
    else console.log(`${platform}: exported ${sourcePaths.length} modules, none from dev/`);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
