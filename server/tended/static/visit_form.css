form {
  display: grid;
  gap: 16px;
}

form header {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 12px;
}

form header h1 {
  font-size: 1.0625rem;
  font-weight: 600;
}

form .button {
  margin: 0;
}

.button.outlined {
  border: 2px solid var(--primary);
  background: none;
  color: var(--primary);
}

.button:disabled {
  opacity: 0.5;
}

.close {
  background: var(--surface);
  color: inherit;
}

.field {
  min-width: 0;
  padding: 0;
  border: 0;
}

.field > label,
legend {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

textarea,
.number-input {
  width: 100%;
  padding: 12px 16px;
  border: 2px solid transparent;
  border-radius: 16px;
  background: var(--surface);
}

textarea {
  display: block;
  color: inherit;
  font: inherit;
  resize: vertical;
}

textarea:focus,
.number-input:focus-within {
  border-color: var(--primary);
  outline: none;
}

.field:has([aria-invalid]) :is(textarea, .number-input) {
  border-color: var(--danger);
}

.number-input {
  display: flex;
  align-items: baseline;
  gap: 8px;
  color: var(--text-secondary);
  font-size: 1.125rem;
  font-weight: 600;
  white-space: nowrap;
}

.number-input input {
  width: 100%;
  padding: 0;
  border: 0;
  outline: none;
  background: none;
  color: var(--tracker);
  font: inherit;
  font-size: 2.25rem;
  font-weight: 700;
}

.number-input input::placeholder {
  color: var(--text-secondary);
  opacity: 0.5;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.choices label {
  position: relative;
  flex: auto;
}

.choices input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.choices span {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 8px;
  border-radius: 9999px;
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 600;
}

.choices :checked + span {
  background: var(--primary);
  color: var(--on-primary);
}

.choices :focus-visible + span {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.answers label {
  flex: 1;
}

.answers span {
  min-height: 64px;
  border-radius: 20px;
  font-size: 1.125rem;
}

.answers :checked + span {
  background: var(--tracker);
  color: var(--background);
}

.error {
  margin-top: 6px;
  color: var(--danger);
  font-size: 0.875rem;
}
