import { getCoveredShare } from './geometry.js';
import { groupOcrLines } from './groupOcrLines.js';
import { searchScripts } from './searchScripts.js';

/** Resolves `{ blocks, script }` for the text inside `region` of one upright image. */
export async function recognizeTextBlocks({ recognizeLines, region, ...options }) {
  const isInRegion = ({ bounds }) => !region || getCoveredShare(bounds, region) > 0.5;
  const { lines, script } = await searchScripts({
    ...options,
    recognizeLines: async (candidate) => (await recognizeLines(candidate)).filter(isInRegion),
  });
  return { blocks: groupOcrLines(lines), script };
}
