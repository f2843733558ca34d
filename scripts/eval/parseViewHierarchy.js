// Converts a uiautomator or Appium dump into the capture that the accessibility service produces.
// The two formats differ in their element names, so only attributes are read.
import { XMLParser } from 'fast-xml-parser';
import { getArea } from '../../src/services/overlay/geometry.js';

const BOUNDS = /^\[(-?\d+),(-?\d+)\]\[(-?\d+),(-?\d+)\]$/;
const SYSTEM_PACKAGE = /\.systemui$/;
const INPUT_METHOD_PACKAGE = /inputmethod|keyboard|honeyboard|swiftkey/;

// A dump has no density, so the display is taken to be as wide as a common phone's.
const ASSUMED_WIDTH_DP = 400;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  htmlEntities: true,
  trimValues: false,
  maxNestedTags: 1000,
});

const getAttributes = (element) => element[':@'] ?? {};
const getChildren = (element) => Object.values(element).find(Array.isArray) ?? [];

function parseBounds(value) {
  const match = BOUNDS.exec(value.replaceAll(' ', ''));
  if (!match) throw new Error(`Expected bounds="[left,top][right,bottom]", received "${value}"`);
  const [left, top, right, bottom] = match.slice(1).map(Number);
  return { left, top, right, bottom };
}

/** Descends through wrappers, such as `hierarchy` and `window`, to the nearest views. */
function findViews(elements) {
  return elements.flatMap((element) =>
    getAttributes(element).bounds && !element.window && !element.hierarchy
      ? element
      : findViews(getChildren(element)),
  );
}

function appendNodes(nodes, view, parentIndex) {
  const attributes = getAttributes(view);
  const index = nodes.length;
  nodes.push({
    parentIndex,
    className: attributes.class,
    text: attributes.text,
    description: attributes['content-desc'],
    bounds: parseBounds(attributes.bounds),
    isVisible: attributes.displayed !== 'false' && attributes['visible-to-user'] !== 'false',
    isScrollable: attributes.scrollable === 'true',
    isClickable: attributes.clickable === 'true',
    isPassword: attributes.password === 'true',
    drawingOrder: Number(attributes['drawing-order'] ?? 0),
  });
  for (const child of findViews(getChildren(view))) appendNodes(nodes, child, index);
  return nodes;
}

function getWindowType(packageName = '') {
  if (SYSTEM_PACKAGE.test(packageName)) return 'system';
  return INPUT_METHOD_PACKAGE.test(packageName) ? 'inputMethod' : 'application';
}

export function parseViewHierarchy(xml) {
  if (xml === '') throw new Error('The document is empty');
  const document = parser.parse(xml, true);
  const views = findViews(document);
  if (views.length === 0 && !document.some((element) => element.hierarchy)) {
    throw new Error('Expected a hierarchy element or an element with a bounds attribute');
  }
  const windows = views.map((view, index) => {
    const nodes = appendNodes([], view, -1);
    const type = getWindowType(getAttributes(view).package);
    return { type, index, bounds: nodes[0].bounds, nodes };
  });
  const width = Math.max(0, ...windows.map(({ bounds }) => bounds.right));
  const height = Math.max(0, ...windows.map(({ bounds }) => bounds.bottom));
  return {
    screen: { width, height, fontScale: Math.min(width, height) / ASSUMED_WIDTH_DP },
    // Tools disagree on the order of windows. Bars, keyboards and dialogs are the smaller ones.
    windows: windows
      .sort(
        (first, second) =>
          getArea(second.bounds) - getArea(first.bounds) || second.index - first.index,
      )
      .map(({ type, bounds, nodes }, layer) => ({ type, layer, bounds, nodes })),
  };
}
