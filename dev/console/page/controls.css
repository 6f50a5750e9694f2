button,
input,
nav a {
  padding: 11px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--fill);
  color: inherit;
  font: inherit;
}

input {
  color: var(--text);
}

button,
nav a,
summary,
.switch {
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

button:hover,
nav a:hover {
  box-shadow: inset 0 0 0 100px var(--pressed);
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

nav a {
  padding-block: 8px;
  border-radius: 999px;
}

button.primary,
nav a[aria-current='true'] {
  background: var(--primary);
  color: var(--onPrimary);
}

button.destructive,
.option-group button[aria-pressed='true'] {
  background: var(--errorTint);
  color: var(--errorText);
}

.master-list button {
  display: block;
  width: 100%;
  padding: 8px 12px;
  background: none;
  text-align: left;
}

.master-list button[aria-current='true'] {
  background: var(--primaryTint);
  color: var(--primaryText);
}

.option-group {
  margin-top: 4px;
  gap: 4px;
}

.option-group span {
  min-width: 112px;
}

.option-group button,
.tag {
  padding: 2px 10px;
  border-radius: 8px;
  background: var(--fill);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}

.amount {
  width: 96px;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.switch {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  margin-left: 12px;
  font-size: 14px;
}

.switch input {
  width: 44px;
  padding: 3px;
  background: var(--outline);
  appearance: none;
  cursor: inherit;
}

.switch input::before {
  content: '';
  display: block;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--surface);
  transition: translate 150ms;
}

.switch input:checked {
  background: var(--primary);
}

.switch input:checked::before {
  translate: 18px;
}

.toast {
  position: fixed;
  inset: auto 16px 24px;
  max-width: 640px;
  margin: 0 auto;
  padding: 14px 20px;
  border-radius: 20px;
  background: var(--inverseSurface);
  color: var(--inverseText);
}

.toast button {
  background: none;
  color: var(--inversePrimary);
}
