.field {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  min-height: 40px;
}

button,
select,
input,
::file-selector-button {
  box-sizing: border-box;
  height: 32px;
  color: inherit;
  font: inherit;
}

select,
input {
  flex: none;
  width: 200px;
}

select,
input[type='number'],
input[type='datetime-local'] {
  padding: 0 8px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: white;
}

button,
::file-selector-button {
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: var(--primary);
  font-family: Figtree-SemiBold, sans-serif;
  cursor: pointer;
}

button:hover {
  border-color: var(--primary);
}

input[role='switch'] {
  appearance: none;
  width: 44px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  background: #8d9996 radial-gradient(circle, white 9.5px, transparent 10.5px) 0 0 / 26px no-repeat;
  transition: background 150ms;
  cursor: pointer;
}

input[role='switch']:checked {
  background-color: var(--primary);
  background-position: 100% 0;
}
