.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(200px, 40%), 1fr));
  align-items: start;
  gap: 16px 20px;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 5px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.field-wide {
  grid-column: 1 / -1;
}
.field > label,
.field > legend {
  padding: 0;
  color: var(--text);
  font-size: 13px;
  font-weight: 600;
}
.field > legend {
  margin-bottom: 6px;
}
.field-error {
  color: light-dark(#b91c1c, #fca5a5);
  font-size: 13px;
  font-weight: 500;
  overflow-wrap: anywhere;
}

input:where(:not([type='checkbox'], [type='radio'])),
select,
textarea {
  min-width: 0;
  min-height: 38px;
  max-width: 100%;
  padding: 7px 12px;
  border: 1px solid var(--border-strong);
  border-radius: var(--cell-radius);
  background: var(--card);
  color: var(--text);
}
input:not([type='checkbox'], [type='radio']),
select {
  height: 38px;
}
:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}
:is(input, select, textarea)[aria-invalid] {
  border-color: #ef4444;
}
select {
  appearance: none;
  padding-right: 32px;
  background: var(--card) url('../icons/chevron-down.svg') no-repeat right 10px
    center / 16px;
}
::placeholder {
  color: var(--text-secondary);
}
textarea {
  resize: vertical;
}
textarea.monospace {
  background: var(--field);
  white-space: pre;
  tab-size: 2;
}
[type='checkbox'],
[type='radio'] {
  width: 16px;
  height: 16px;
  flex: none;
  margin: 0;
  accent-color: var(--brand);
}

.field input[type='file'] {
  height: auto;
  padding: 24px 20px;
  border-style: dashed;
  background: var(--field);
  cursor: pointer;
}
::file-selector-button {
  margin-right: 12px;
  padding: 7px 14px;
  border: 1px solid var(--border-strong);
  border-radius: var(--cell-radius);
  background: var(--card);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 28px;
  cursor: pointer;
}
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.choice {
  position: relative;
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 38px;
  padding: 0 12px;
  border: 1px solid var(--border-strong);
  border-radius: var(--cell-radius);
  font-weight: 500;
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--accent);
  background: var(--tint);
  color: light-dark(#1d4ed8, #93c5fd);
}
.choice-icon input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.choice-icon:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.choice-icon .icon {
  width: 18px;
  height: 18px;
}

.search {
  position: relative;
  display: grid;
  flex: 0 1 280px;
}
.search .icon {
  position: absolute;
  top: 11px;
  left: 12px;
  color: var(--text-secondary);
}
.search input[type='search'] {
  padding-left: 36px;
}
.inline-form {
  display: flex;
  align-items: flex-start;
  gap: 8px;
}
.inline-form > input {
  flex: 1;
}
