import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { extractTextBlocks } from '../../src/services/overlay/extractTextBlocks.js';
import { hasTranslatableText } from '../../src/services/translation/text/protectedSpans.js';
import { parseViewHierarchy } from './parseViewHierarchy.js';

const USAGE = `Usage: npm run -s extract-blocks -- [--all] FILE.xml

Prints a JSON array of { text, bounds } for the text that the bubble would translate in a
UTF-8 uiautomator or Appium dump.

  --all  also print times, prices and addresses, which get no overlay`;

async function readBlocks(filePath) {
  try {
    const xml = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
    // `uiautomator dump /dev/tty` prints a status line after the document.
    return extractTextBlocks(
      parseViewHierarchy(xml.replace(/UI hierchary dumped to: \S+\s*$/, '').trim()),
    );
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${error.message}`);
  }
}

async function printBlocks() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { all: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1) {
    throw new Error(`Expected one FILE, received ${positionals.length}\n\n${USAGE}`);
  }
  const blocks = (await readBlocks(positionals[0]))
    .filter(({ text }) => values.all || hasTranslatableText(text))
    .map(({ text, bounds }) => ({ text, bounds }));
  console.log(JSON.stringify(blocks, null, 2));
}

await printBlocks().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
