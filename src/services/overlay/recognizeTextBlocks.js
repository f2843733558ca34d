import { groupOcrLines } from './groupOcrLines.js';
import { searchScripts } from './searchScripts.js';

/** Resolves `{ blocks, script }` for an image with level text. Takes the options of searchScripts. */
export async function recognizeTextBlocks(options) {
  const { lines, script } = await searchScripts(options);
  return { blocks: groupOcrLines(lines), script };
}
