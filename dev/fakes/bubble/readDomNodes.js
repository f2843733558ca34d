// Reads rendered DOM as Android's accessibility tree would report the equivalent views.
import { offsetRect } from '../../../src/services/overlay/geometry.js';

const CONTROL_SELECTOR = 'a, button, [role=button], [role=tab], [role=switch], [role=radio]';
// A message composer is a multi-line field on Android.
const SINGLE_LINE_FIELD_SELECTOR = 'input:not([enterkeyhint=send])';

export const isTextNode = (node) => node.nodeType === Node.TEXT_NODE;
export const mayHoldPassword = (element) =>
  element.matches(SINGLE_LINE_FIELD_SELECTOR) &&
  (element.type === 'password' || element.value !== '');
export const isRendered = (element) =>
  element.checkVisibility({ visibilityProperty: true, opacityProperty: true });

/** Returns the bounds of an element or range, relative to `origin`. */
export function getBounds(target, origin) {
  return offsetRect(target.getBoundingClientRect(), -origin.left, -origin.top);
}

function readTextMetrics(node, origin) {
  const range = document.createRange();
  range.selectNodeContents(node);
  return {
    textBounds: getBounds(range, origin),
    textLineHeight: range.getClientRects()[0]?.height,
  };
}

/** A Range cannot measure the text of a form control, so its content box is used. */
function getContentBounds(element, origin) {
  const { left, top, right, bottom } = getBounds(element, origin);
  const style = getComputedStyle(element);
  return {
    left: left + parseFloat(style.paddingLeft),
    top: top + parseFloat(style.paddingTop),
    right: right - parseFloat(style.paddingRight),
    bottom: bottom - parseFloat(style.paddingBottom),
  };
}

function getClassName(element, isTextView) {
  if (element.matches('[data-webview]')) return 'android.webkit.WebView';
  if (element.matches('input, textarea')) return 'android.widget.EditText';
  if (element.matches('canvas, img, svg')) return 'android.widget.ImageView';
  if (element.matches('button')) return 'android.widget.Button';
  return isTextView ? 'android.widget.TextView' : 'android.view.ViewGroup';
}

/** Returns the pre-order node list of the window whose root element is `root`. */
export function readDomNodes(root, origin) {
  const nodes = [];

  function visitElement(element, parentIndex) {
    const style = getComputedStyle(element);
    // A covered navigation screen is detached on Android and only hidden from readers on the web.
    if (mayHoldPassword(element) || element.ariaHidden === 'true' || style.display === 'none')
      return;
    const isInWebView = element.closest('[data-webview]') !== null;
    const isEditable = element.matches('input, textarea');
    const children = [...element.childNodes];
    const isTextView =
      !isInWebView && children.some((child) => isTextNode(child) && child.data.trim());
    const fieldText = isEditable ? element.value || element.placeholder : '';
    const nodeIndex = nodes.length;
    nodes.push({
      parentIndex,
      className: getClassName(element, isTextView),
      text: isTextView && !isEditable ? element.innerText : fieldText,
      description: element.ariaLabel ?? '',
      bounds: getBounds(element, origin),
      isVisible: isRendered(element),
      isScrollable: /auto|scroll/.test(style.overflow),
      isClickable: element.matches(CONTROL_SELECTOR),
      isEditable,
      isHeading: element.matches('h1, h2, h3'),
      // Android reports the text size of native views only.
      fontSize: isTextView || isEditable ? parseFloat(style.fontSize) : undefined,
      ...(isTextView && !isEditable && readTextMetrics(element, origin)),
      ...(element.matches('textarea') && { textBounds: getContentBounds(element, origin) }),
    });
    if (isTextView || isEditable) return;
    for (const child of children) {
      if (child instanceof Element) visitElement(child, nodeIndex);
      else if (isInWebView && isTextNode(child)) {
        const metrics = readTextMetrics(child, origin);
        nodes.push({
          parentIndex: nodeIndex,
          className: 'android.widget.TextView',
          text: child.data,
          bounds: metrics.textBounds,
          ...metrics,
        });
      }
    }
  }

  visitElement(root, -1);
  return nodes;
}
