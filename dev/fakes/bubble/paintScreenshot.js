// A page cannot take its own screenshot, so this repaints what colour sampling and OCR depend on:
// backgrounds, words and canvases.
import { getHeight, getWidth } from '../../../src/services/overlay/geometry.js';
import { getBounds, mayHoldPassword, isRendered, isTextNode } from './readDomNodes.js';

const MASK_COLOR = '#808080';

function paintWords(context, textNode, style, origin) {
  context.font = `${style.fontWeight} ${style.fontSize} ${style.fontFamily}`;
  context.fillStyle = style.color;
  const ascent = context.measureText('').fontBoundingBoxAscent;
  const range = document.createRange();
  for (const { 0: word, index } of textNode.data.matchAll(/\S+/g)) {
    range.setStart(textNode, index);
    range.setEnd(textNode, index + word.length);
    const { left, top } = getBounds(range, origin);
    context.fillText(word, left, top + ascent);
  }
}

function paintElement(context, element, origin) {
  const style = getComputedStyle(element);
  if (style.display === 'none' || element.ariaHidden === 'true') return;
  const bounds = getBounds(element, origin);
  const area = [bounds.left, bounds.top, getWidth(bounds), getHeight(bounds)];
  const isPainted = isRendered(element);
  context.save();
  if (isPainted) {
    context.beginPath();
    context.roundRect(...area, parseFloat(style.borderTopLeftRadius));
    context.fillStyle = mayHoldPassword(element) ? MASK_COLOR : style.backgroundColor;
    context.fill();
    if (style.overflow !== 'visible') context.clip();
    if (element instanceof HTMLCanvasElement) context.drawImage(element, ...area);
  }
  for (const child of element.childNodes) {
    if (child instanceof Element) paintElement(context, child, origin);
    else if (isPainted && isTextNode(child)) paintWords(context, child, style, origin);
  }
  context.restore();
}

/** Returns a canvas with the part of `root` inside the DOMRect `origin`, at `scale` pixels per CSS pixel. */
export function paintScreenshot(root, origin, scale) {
  const canvas = document.createElement('canvas');
  canvas.width = origin.width * scale;
  canvas.height = origin.height * scale;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.scale(scale, scale);
  paintElement(context, root, origin);
  return canvas;
}
