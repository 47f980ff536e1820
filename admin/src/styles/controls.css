button,
input,
select,
textarea {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 22px;
  color: var(--ink);
  background: var(--well);
  font: inherit;
  font-size: 1rem;
}

textarea {
  padding-block: 10px;
  border-radius: 16px;
  resize: vertical;
}

/* Keeps the arrow off the rounded edge. */
select {
  padding-right: 4px;
  border-right: 12px solid transparent;
}

button {
  color: var(--accent-text);
  background: var(--tint);
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.6;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 1px;
}

.filled,
.danger-filled {
  padding: 0 24px;
  color: var(--on-fill);
  background: var(--primary);
  font-weight: 500;
}

.danger-filled {
  background: var(--danger-fill);
}

.neutral {
  color: var(--ink);
  background: var(--well);
}

.on-page {
  color: var(--ink);
  background: var(--card);
}

.ghost {
  padding: 0 4px;
  color: inherit;
  background: none;
  font-weight: 500;
}

.link {
  align-content: center;
  min-height: 44px;
  color: var(--accent-text);
  font-size: 0.875rem;
}

.field {
  display: grid;
  gap: 4px;
  color: var(--muted);
  font-size: 0.8125rem;
}

.field input,
.field textarea {
  width: 100%;
}

[aria-invalid='true'] {
  box-shadow: inset 0 0 0 1.5px var(--danger);
}

.field-error {
  margin-top: 4px;
  color: var(--danger);
  font-size: 0.875rem;
}

.segments {
  display: flex;
  flex-wrap: wrap;
}

nav.segments {
  padding: 4px;
}

.segments > * {
  position: relative;
  flex: 1 1 auto;
  align-content: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0 6px;
  border-radius: 22px;
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
  text-decoration: none;
}

.segments > [aria-current='true'],
.segments > :has(:checked) {
  color: var(--accent-text);
  background: var(--tint);
  font-weight: 500;
}

.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  background: none;
  appearance: none;
  cursor: pointer;
}
