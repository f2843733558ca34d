import Ionicons from '@expo/vector-icons/Ionicons';
import { useKeyPress } from './useKeyPress.js';

const getKeyBounds = ({ left, width }) => ({ left: `${left * 100}%`, width: `${width * 100}%` });
const convertKeyStyle = (style) => ({ ...style, fontFamily: `${style.fontFamily}, sans-serif` });

function getPointerX(event) {
  const { left, width } = event.currentTarget.closest('.keyboard-grid').getBoundingClientRect();
  return (event.clientX - left) / width;
}

function KeyPopup({ press: { key, alternate }, keyStyles }) {
  const keys = alternate ? key.alternates : [key];
  const backdrop = {
    text: '',
    left: Math.min(...keys.map(({ left }) => left)),
    width: keys.length * keys[0].width,
  };
  return [backdrop, ...keys].map((popupKey) => (
    <span
      key={popupKey.text}
      className="keyboard-popup"
      style={{
        ...getKeyBounds(popupKey),
        ...convertKeyStyle(keyStyles[popupKey === alternate ? 'accent' : 'popup']),
      }}
    >
      {popupKey.text}
    </span>
  ));
}

function KeyButton({ keyModel, appearance, theme, tracker }) {
  const style = {
    ...convertKeyStyle(theme.keyStyles[appearance.style]),
    borderColor: theme.borderColor,
  };
  if (tracker.press?.key === keyModel) style.backgroundColor = theme.pressedColor;

  function startPress(event) {
    if (event.button !== 0) return;
    const { pointerId, timeStamp: timeMs } = event;
    event.currentTarget.setPointerCapture(pointerId);
    tracker.startPress({ key: keyModel, pointerId, timeMs, x: getPointerX(event) });
  }

  return (
    <button
      type="button"
      className="keyboard-key"
      tabIndex={-1}
      aria-label={appearance.description}
      style={getKeyBounds(keyModel)}
      onPointerDown={startPress}
      // A screen reader's click has no pointer events.
      onClick={(event) => event.detail === 0 && tracker.tapKey(keyModel, event.timeStamp)}
    >
      <span style={style}>
        {appearance.icon ? (
          <Ionicons aria-hidden name={appearance.icon} size={22} color={style.color} />
        ) : (
          appearance.label
        )}
      </span>
    </button>
  );
}

/** The counterpart of KeyGridView.kt. */
export function KeyGrid({ pages, variants, theme, initialPage, enterVariant, onStroke }) {
  const tracker = useKeyPress({ initialPage, onStroke });
  const { press } = tracker;
  const appearances = { shift: variants[tracker.shiftVariant], enter: variants[enterVariant] };
  return (
    <div
      className="keyboard-grid"
      onPointerMove={(event) => tracker.movePress(event.pointerId, getPointerX(event))}
      onPointerUp={(event) => tracker.finishPress(event.pointerId)}
      onPointerCancel={tracker.cancelPress}
    >
      {pages[tracker.page].map((keys, rowIndex) => (
        <div key={rowIndex} className="keyboard-row">
          {keys.map((key, keyIndex) => (
            <KeyButton
              key={keyIndex}
              keyModel={key}
              appearance={appearances[key.type] ?? key}
              theme={theme}
              tracker={tracker}
            />
          ))}
          {keys.includes(press?.key) && press.key.style === 'character' && (
            <KeyPopup press={press} keyStyles={theme.keyStyles} />
          )}
        </div>
      ))}
    </div>
  );
}
