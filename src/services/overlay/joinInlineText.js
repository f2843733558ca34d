// A WebView reports each link and styled span as its own node, which splits sentences.
import { getArea, getHeight, getVerticalOverlap, uniteRects } from './geometry.js';
import { joinWords } from './textPatterns.js';

// Gaps are in line heights.
const MAX_INLINE_GAP = 0.3;
const MAX_LINE_GAP = 0.7;
const MIN_SAME_LINE_OVERLAP = 0.5;
const MAX_WRAPPER_AREA_RATIO = 1.05;
const SENTENCE_END = /[.!?。！？]\s*$/;
const OPEN_END = /[\s([“«'’]$/;
const OPEN_START = /^[\s.,;:!?)\]”»'’]/;

/** A link or emphasis element, which is no larger than the text node inside it. */
function isWrapped({ parent, node }) {
  return getArea(parent.node.bounds) <= getArea(node.bounds) * MAX_WRAPPER_AREA_RATIO;
}

function isLink(element) {
  return Boolean(
    element.node.isClickable || (element.parent.node.isClickable && isWrapped(element)),
  );
}

function listParagraphCandidates(element) {
  return isWrapped(element) ? [element.parent, element.parent.parent] : [element.parent];
}

function isInline({ isInWebView, kind, text }) {
  return isInWebView && (kind === 'view' || kind === 'other') && text !== '\n';
}

function hasOpenBoundary(firstText, secondText) {
  return OPEN_END.test(firstText.at(-1)) || OPEN_START.test(secondText);
}

function isContinuation(previous, next) {
  if (!isInline(previous) || !isInline(next)) return false;
  const paragraphs = listParagraphCandidates(previous);
  if (!listParagraphCandidates(next).some((parent) => paragraphs.includes(parent))) return false;

  // Adjacent table cells and menu links touch too, but without a space between their texts.
  const isOpen = hasOpenBoundary(previous.text, next.text);
  const [first, second] = [previous.bounds, next.bounds];
  const verticalOverlap = getVerticalOverlap(first, second);
  const horizontalGap = Math.max(first.left - second.right, second.left - first.right);
  if (verticalOverlap >= MIN_SAME_LINE_OVERLAP) {
    const lineHeight = Math.min(getHeight(first), getHeight(second));
    const isAdjacent = horizontalGap <= lineHeight * MAX_INLINE_GAP;
    return isAdjacent && (isOpen || isLink(previous) !== isLink(next));
  }
  if (!isOpen || verticalOverlap < -MAX_LINE_GAP) return false;
  const hasSharedLine = verticalOverlap > 0.15;
  return hasSharedLine || !SENTENCE_END.test(previous.text.slice(-4));
}

/** Merges consecutive elements that form one paragraph of a web page. */
export function joinInlineText(elements) {
  const paragraphs = [];
  elements.forEach((element, index) => {
    if (index === 0 || !isContinuation(elements[index - 1], element)) {
      paragraphs.push(element);
      return;
    }
    const paragraph = paragraphs.pop();
    paragraphs.push({
      ...paragraph,
      text: hasOpenBoundary(paragraph.text, element.text)
        ? paragraph.text + element.text
        : joinWords(paragraph.text, element.text),
      bounds: uniteRects(paragraph.bounds, element.bounds),
    });
  });
  return paragraphs;
}
