import { useEffect } from 'react';
import { useServices } from '../../../src/hooks/useServices.js';
import { getHeight, getWidth } from '../../../src/services/overlay/geometry.js';
import { ViewTree } from '../nativeViews/ViewTree.js';
import { useSessionValue } from '../useSimulator.js';
import { FloatingBubble } from './FloatingBubble.js';

const APP_SELECTOR = '#foreground-app, #tapglot-app, [aria-modal]';

/** Reports what Android does: a touch or scroll in the app beneath, and a rotation. */
function useScreenChangeEvents(emitEvent) {
  useEffect(() => {
    const abortController = new AbortController();
    const options = { capture: true, signal: abortController.signal };
    function reportChange({ target, type }) {
      if (type === 'resize' || target.closest?.(APP_SELECTOR)) emitEvent('onScreenChange');
    }
    for (const type of ['pointerdown', 'scroll', 'input', 'submit', 'resize']) {
      window.addEventListener(type, reportChange, options);
    }
    return () => abortController.abort();
  }, [emitEvent]);
}

function TranslationBox({ box }) {
  const { bounds } = box;
  const style = {
    left: bounds.left,
    top: bounds.top,
    width: getWidth(bounds),
    height: getHeight(bounds),
    paddingInline: box.padding,
    paddingTop: Math.max(0, box.textTop - bounds.top),
    backgroundColor: box.backgroundColor,
    color: box.textColor,
    fontSize: box.fontSize,
    fontWeight: box.isBold ? 'bold' : undefined,
    lineHeight: `${box.lineHeight}px`,
    textAlign: box.alignment,
  };
  return (
    <div
      className="bubble-box"
      data-testid="bubble-overlay"
      dir={box.isRightToLeft ? 'rtl' : 'ltr'}
      style={style}
    >
      {box.lines.join('\n')}
    </div>
  );
}

/** Draws the view model that the Kotlin windows draw on a phone. */
export function BubbleLayer() {
  const { emitEvent } = useServices().bubbleModule;
  const [viewModel] = useSessionValue('bubbleViewModel');
  useScreenChangeEvents(emitEvent);
  if (!viewModel) return null;
  const { bubble, closeTarget, boxes, panel, targetLang } = viewModel;
  return (
    <section className="bubble-layer" aria-label="Bubble">
      <div lang={targetLang}>
        {boxes.map((box) => (
          <TranslationBox key={box.blockIndex} box={box} />
        ))}
      </div>
      <div className="bubble-safe-area" data-edge={panel?.edge}>
        <FloatingBubble bubble={bubble} closeTarget={closeTarget} emitEvent={emitEvent} />
        {panel && (
          <div className="bubble-panel" style={{ borderRadius: panel.root.radius }}>
            <ViewTree node={panel.root} onAction={(action) => emitEvent('onAction', { action })} />
          </div>
        )}
      </div>
    </section>
  );
}
