// A release build fails on a regex literal that Hermes rejects, but `new RegExp` throws on the phone.
import { spawnSync } from 'node:child_process';

const COMPILER_DIRECTORY = { 'linux-x64': 'linux64', 'darwin-arm64': 'osx', 'darwin-x64': 'osx' }[
  `${process.platform}-${process.arch}`
];

export const hasHermesCompiler = Boolean(COMPILER_DIRECTORY);

/** Returns a Set that receives the literal of every regex constructed from now on. */
export function recordPatterns() {
  const patterns = new Set();
  globalThis.RegExp = new Proxy(RegExp, {
    construct(...parameters) {
      const pattern = Reflect.construct(...parameters);
      patterns.add(String(pattern));
      return pattern;
    },
  });
  return patterns;
}

/** Returns the `status` and `stderr` of the compiler that React Native ships. */
export function compilePatterns(patterns) {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${COMPILER_DIRECTORY}-bin/hermesc`;
  const input = `print([${[...patterns].join(',\n')}]);`;
  const { status, stderr } = spawnSync(compilerPath, ['-w', '-dump-bytecode', '-'], {
    input,
    encoding: 'utf8',
    stdio: ['pipe', 'ignore', 'pipe'],
  });
  return { status, stderr };
}
