import { ButtonControl } from './controls.js';
import { useSessionValue } from './useSimulator.js';

/** Simulated system UI above every app: a centred dialog or, with `isSheet`, a bottom sheet. */
export function SystemWindow({ title, isSheet = false, children }) {
  return (
    <div className="sim-system-scrim" data-sheet={isSheet}>
      <div role="dialog" aria-label={title} className="sim-system-window">
        <p className="sim-hint">Android (simulated)</p>
        <h2>{title}</h2>
        {children}
      </div>
    </div>
  );
}

export function SystemDialog() {
  const [dialog] = useSessionValue('dialog');
  if (!dialog) return null;
  return (
    <SystemWindow title={dialog.title}>
      {dialog.message && <p>{dialog.message}</p>}
      {dialog.choices.map(({ label, value }) => (
        <ButtonControl key={label} label={label} onClick={() => dialog.resolve(value)} />
      ))}
    </SystemWindow>
  );
}
