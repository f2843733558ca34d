// Form controls of the simulator's panel.

export function ControlSection({ title, children }) {
  return (
    <section className="sim-section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function ToggleControl({ label, value, onChange }) {
  return (
    <label className="sim-row">
      <span>{label}</span>
      <input
        type="checkbox"
        className="sim-toggle"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

/** @param options `[{ value, label }]`; values may be of any type. */
export function SelectControl({ label, value, options, onChange }) {
  return (
    <label className="sim-row">
      <span>{label}</span>
      <select
        aria-label={label}
        value={String(value)}
        onChange={(event) => onChange(options[event.target.selectedIndex].value)}
      >
        {options.map((option) => (
          <option key={option.label} value={String(option.value)}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}

export function TextControl({ label, value, onChange, ...props }) {
  return (
    <label className="sim-row">
      <span>{label}</span>
      <input
        type="text"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        {...props}
      />
    </label>
  );
}

export function ButtonControl({ label, ...props }) {
  return (
    <button type="button" className="sim-button" {...props}>
      {label}
    </button>
  );
}
