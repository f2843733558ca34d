import { createRect } from '../../../src/services/overlay/geometry.js';

export const SCREEN = { width: 400, height: 800, fontScale: 1 };

export const toRect = ([left, top, width, height]) => createRect({ left, top, width, height });

/** A view of a nested tree. `frame` is `[left, top, width, height]`. */
export function createView(className, frame, props = {}, children = []) {
  return { className, bounds: toRect(frame), ...props, children };
}

export function createTextView(text, frame, props) {
  return createView('android.widget.TextView', frame, { text, ...props });
}

/** A window whose root holds the `views`, flattened as the accessibility service does. */
export function createWindow(views, { frame = [0, 0, 400, 800], ...props } = {}) {
  const nodes = [];
  const appendView = ({ children, ...node }, parentIndex) => {
    const index = nodes.push({ ...node, parentIndex }) - 1;
    children.forEach((child) => appendView(child, index));
  };
  appendView(createView('FrameLayout', frame, {}, views), -1);
  return { type: 'application', layer: 0, bounds: toRect(frame), nodes, ...props };
}

export function createLine(text, frame, props) {
  return { text, bounds: toRect(frame), ...props };
}

export const listTexts = (blocks) => blocks.map(({ text }) => text);
