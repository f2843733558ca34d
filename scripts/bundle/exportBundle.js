import { execFileSync } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const PACKAGE_DIRECTORY = /^(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//;

/**
 * Exports the release bundle of `platform` to dist/bundles/ and resolves the source files and the
 * package directories in it, relative to the repository root.
 */
export async function exportBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dist/bundles', platform);
  // The Hermes compiler has no binary for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const exportArguments = [
    '--platform',
    platform,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'export', ...exportArguments, ...(hasHermesCompiler ? [] : ['--no-bytecode'])],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const fileNames = await readdir(outputDirectory, { recursive: true });
  const sourceMapPath = path.join(
    outputDirectory,
    fileNames.find((name) => name.endsWith('.map')),
  );
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const sourcePaths = sources.map((source) => source.replace(/^\//, ''));
  const packageDirectories = sourcePaths.flatMap(
    (source) => PACKAGE_DIRECTORY.exec(source)?.[1] ?? [],
  );
  return { sourcePaths, packageDirectories: [...new Set(packageDirectories)] };
}
