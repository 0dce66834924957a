button,
input,
select,
textarea {
  min-width: 0;
  min-height: 32px;
  padding: 6px 9px;
  border: 0;
  border-radius: 10px;
  background: var(--inset);
  color: inherit;
  font: inherit;
}

select {
  width: 148px;
}

textarea {
  resize: vertical;
}

button {
  background: var(--tint);
  color: var(--accent);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  background: var(--inset);
  color: var(--control);
  cursor: default;
}

:focus-visible {
  outline: 2px solid var(--accent);
}

[role='switch'] {
  width: 40px;
  height: 24px;
  min-height: 0;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 9px, transparent 10px) left / 24px no-repeat;
  background-color: var(--control);
  appearance: none;
  cursor: pointer;
  transition: background 150ms;
}

[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

.row,
li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  font-weight: 500;
}

.inline {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.inline > input {
  flex: 1 1 104px;
}

div.inline > button {
  flex: auto;
  padding-inline: 6px;
}

.hint,
small {
  color: var(--muted);
  font-size: 12px;
}

.empty {
  padding: 14px;
  border: 1px dashed var(--divider);
  border-radius: 12px;
  color: var(--muted);
  text-align: center;
}

.clock {
  font-size: 20px;
  font-variant-numeric: tabular-nums;
  font-weight: 800;
}

ul {
  max-height: 204px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  scrollbar-width: thin;
}

li {
  padding: 6px 0;
  border-top: 1px solid var(--divider);
  overflow-wrap: anywhere;
}

li button {
  flex: none;
}

li small {
  display: block;
  font-weight: 400;
  white-space: pre-line;
}
