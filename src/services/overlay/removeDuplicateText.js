import { sumBy } from 'es-toolkit/math';
import { createSpatialIndex } from './createSpatialIndex.js';
import { getCoveredShare } from './geometry.js';

const MIN_REPEATED_SHARE = 0.7;
const MIN_DUPLICATE_OVERLAP = 0.5;

function findTextAncestor(element) {
  const path = [];
  let { parent } = element;
  while (parent && !parent.text && parent.textAncestor === undefined) {
    path.push(parent);
    parent = parent.parent;
  }
  const ancestor = parent?.text ? parent : (parent?.textAncestor ?? null);
  for (const container of path) container.textAncestor = ancestor;
  return ancestor;
}

/**
 * A container that only repeats its descendants gives way to them. A paragraph that also has text
 * of its own replaces them.
 */
function findNestedDuplicates(elements) {
  const repeatsByAncestor = new Map();
  for (const element of elements) {
    const ancestor = findTextAncestor(element);
    if (!ancestor?.bounds || !ancestor.text.includes(element.text.trim())) continue;
    if (!repeatsByAncestor.has(ancestor)) repeatsByAncestor.set(ancestor, []);
    repeatsByAncestor.get(ancestor).push(element);
  }
  return new Set(
    [...repeatsByAncestor].flatMap(([ancestor, repeats]) => {
      const repeatedLength = sumBy(repeats, ({ text }) => text.length);
      return repeatedLength >= ancestor.text.length * MIN_REPEATED_SHARE ? [ancestor] : repeats;
    }),
  );
}

/** Keeps one element wherever several report the same text at the same position. */
export function removeDuplicateText(elements, area) {
  const nestedDuplicates = findNestedDuplicates(elements);
  const index = createSpatialIndex(area, elements.length);
  return elements.filter((element) => {
    const isSameText = ({ text, bounds }) =>
      text === element.text && getCoveredShare(element.bounds, bounds) > MIN_DUPLICATE_OVERLAP;
    if (nestedDuplicates.has(element) || index.findIntersecting(element.bounds).some(isSameText)) {
      return false;
    }
    index.insertItem(element);
    return true;
  });
}
