import { spawnSync } from 'node:child_process';

function runExtractBlocks(...commandArguments) {
  return spawnSync(process.execPath, ['scripts/eval/extractBlocks.js', ...commandArguments], {
    encoding: 'utf8',
  });
}

test.each([
  ['uiautomator', 'Billets & horaires\nÉté ☀', { left: 40, top: 300, right: 900, bottom: 420 }],
  ['appium', '時刻表', { left: 40, top: 300, right: 240, bottom: 370 }],
])('prints the translatable blocks of a %s dump', (format, text, bounds) => {
  const { stdout } = runExtractBlocks(`test/scripts/fixtures/${format}.xml`);
  expect(JSON.parse(stdout)).toEqual([{ text, bounds }]);
});

test('names a file that is not XML and prints no result', () => {
  expect(runExtractBlocks('package.json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Cannot read package.json'),
  });
});
