import { ButtonControl } from '../controls.js';
import './notice.css';

/** A simulator message above the phone's screen, with `suggestions` (strings) to tap. */
export function SuggestionNotice({ label, suggestions, onSelect, onDismiss, children }) {
  return (
    <section className="sample-miss" aria-label={label}>
      <p>
        <b>Simulator:</b> {children}
      </p>
      <div className="sim-buttons">
        {suggestions.map((suggestion) => (
          <ButtonControl key={suggestion} label={suggestion} onClick={() => onSelect(suggestion)} />
        ))}
      </div>
      <button
        type="button"
        className="sample-miss-dismiss"
        aria-label="Dismiss the notice"
        onClick={onDismiss}
      >
        ×
      </button>
    </section>
  );
}
