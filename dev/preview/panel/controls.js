export function Section({ title, icon: Icon, hint, children }) {
  return (
    <section aria-label={title}>
      <h2>
        <span className="section-icon">
          <Icon color="currentColor" size={16} />
        </span>
        {title}
      </h2>
      {hint && <p className="hint">{hint}</p>}
      {children}
    </section>
  );
}

export function Switch({ label, isOn, onChange }) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

/** options maps each value to its label. */
export function Select({ label, options, value, onChange }) {
  return (
    <label className="row">
      {label}
      <select aria-label={label} value={value} onChange={event => onChange(event.target.value)}>
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

/** Calls onSubmit with the values of the named fields. */
export function Form({ onSubmit, children }) {
  function submitValues(event) {
    event.preventDefault();
    onSubmit(Object.fromEntries(new FormData(event.target)));
  }
  return (
    <form className="inline" onSubmit={submitValues}>
      {children}
    </form>
  );
}

/** Each item is `{ key, title, detail, action?: { label, onPress } }`. */
export function ItemList({ items, emptyText }) {
  if (items.length === 0) {
    return <p className="empty">{emptyText}</p>;
  }
  return (
    <ul>
      {items.map(({ key, title, detail, action }) => (
        <li key={key}>
          <span>
            {title}
            <small>{detail}</small>
          </span>
          {action && (
            <button aria-label={`${action.label} ${title}`} onClick={action.onPress}>
              {action.label}
            </button>
          )}
        </li>
      ))}
    </ul>
  );
}
