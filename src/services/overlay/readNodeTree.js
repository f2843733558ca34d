// Turns one window's flat node list into elements: nodes with their parent, clipped bounds and the
// text that they draw.
import { getHeight, getWidth, intersectRects } from './geometry.js';

const CLASS_KINDS = [
  ['webView', /WebView/],
  ['scrollContainer', /ScrollView|RecyclerView|ListView|GridView|ViewPager/],
  ['drawer', /DrawerLayout/],
  ['graphic', /Image|SeekBar|ProgressBar|RatingBar/],
  ['toggle', /Switch$|CheckBox|RadioButton/],
  ['button', /Button/],
  ['field', /EditText|AutoCompleteTextView/],
  ['view', /(^|\.)View$/],
];
const MAX_ICON_SIZE_SP = 72;
const MAX_ICON_ASPECT_RATIO = 1.4;
const MAX_SQUARE_TEXT_LENGTH = 1;

function classifyNode(className) {
  return CLASS_KINDS.find(([, pattern]) => pattern.test(className))?.[0] ?? 'other';
}

function isIconSized(bounds, fontScale) {
  return Math.max(getWidth(bounds), getHeight(bounds)) <= MAX_ICON_SIZE_SP * fontScale;
}

/** A page title, alternative text, a slider's value and a bare switch's "ON" are not drawn. */
function readDrawnText({ text = '', bounds }, kind, fontScale) {
  if (kind === 'webView' || kind === 'graphic') return '';
  return kind === 'toggle' && /^(on|off)$/i.test(text) && isIconSized(bounds, fontScale)
    ? ''
    : text;
}

function isDescriptionDrawn({ node: { description, bounds }, kind }, fontScale) {
  // Flutter merges a list tile's picture and lines into one image node.
  if (kind === 'graphic') return description.includes('\n');
  if (!['view', 'button', 'toggle'].includes(kind)) return false;
  const isIcon =
    isIconSized(bounds, fontScale) && getWidth(bounds) < getHeight(bounds) * MAX_ICON_ASPECT_RATIO;
  return !isIcon || (kind === 'view' && description.length <= MAX_SQUARE_TEXT_LENGTH);
}

/**
 * Flutter exposes drawn text only as descriptions. Other toolkits use descriptions to label icons,
 * so they are read only in a window where they far outnumber the text nodes.
 */
function applyFlutterDescriptions(elements, fontScale) {
  const describedElements = elements.filter(
    (element) =>
      element.node.description && !element.text && isDescriptionDrawn(element, fontScale),
  );
  const textCount = elements.filter(({ text, kind }) => text && kind !== 'field').length;
  if (describedElements.length <= textCount * 2) return;
  for (const element of describedElements) element.text = element.node.description;
}

/** Returns the elements that are at least partly inside `windowBounds`, in pre-order. */
export function readNodeTree(nodes, windowBounds, fontScale) {
  const root = { depth: 0, childClip: windowBounds, scrollContainer: null, isInWebView: false };
  const kindsByClassName = new Map();
  const elements = [];

  nodes.forEach((node, index) => {
    const { className = '' } = node;
    if (!kindsByClassName.has(className)) kindsByClassName.set(className, classifyNode(className));
    const kind = node.isEditable ? 'field' : kindsByClassName.get(className);
    const parent = elements[node.parentIndex] ?? root;
    const clip = node.isPassword ? null : parent.childClip;
    const bounds = clip && intersectRects(node.bounds, clip);
    const isScrollContainer = node.isScrollable || kind === 'scrollContainer' || kind === 'webView';
    elements.push({
      node,
      index,
      kind,
      parent,
      depth: parent.depth + 1,
      lastDescendantIndex: index,
      bounds: node.isVisible === false ? null : bounds,
      childClip: isScrollContainer ? bounds : clip,
      scrollContainer: isScrollContainer ? node : parent.scrollContainer,
      isInWebView: parent.isInWebView || kind === 'webView',
      text: readDrawnText(node, kind, fontScale),
    });
  });

  for (let index = elements.length - 1; index > 0; index -= 1) {
    const { parent, lastDescendantIndex } = elements[index];
    parent.lastDescendantIndex = Math.max(parent.lastDescendantIndex, lastDescendantIndex);
  }

  const visibleElements = elements.filter((element) => element.bounds);
  applyFlutterDescriptions(visibleElements, fontScale);
  return visibleElements;
}
