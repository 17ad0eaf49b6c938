.field {
  display: flex;
  flex: 1;
  min-width: 0;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--field);
  /* iOS zooms the page into a field whose text is smaller than 16px. */
  font-size: 16px;
  line-height: 22px;

  &:focus-within {
    border-color: var(--link);
    box-shadow: 0 0 0 3px #17cbe833;
  }

  input,
  textarea,
  &::after {
    width: 100%;
    min-width: 0;
    padding: 10px 14px;
    outline: none;
  }
}

.growing-field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  overflow: hidden;
  border-radius: 22px;

  textarea,
  &::after {
    box-sizing: border-box;
    grid-area: 1 / 1;
    max-height: 130px;
    overflow-wrap: anywhere;
    resize: none;
    scrollbar-width: thin;
  }

  &::after {
    content: attr(data-value) ' ';
    visibility: hidden;
    overflow: hidden;
    white-space: pre-wrap;
  }
}

::placeholder {
  color: var(--text-secondary);
  opacity: 1;
}

.field-error {
  width: 100%;
  padding: 0 4px;
  color: var(--danger);
  font-size: 13px;

  &:empty {
    display: none;
  }
}

.name-form {
  display: grid;
  grid-template-columns: 52px minmax(0, 1fr) auto;
  align-items: center;
  padding: 0 12px;
  border-top: 1px solid var(--border);
  color: var(--text-secondary);

  &:focus-within {
    background: var(--field);
    color: var(--link);
  }

  svg {
    margin-inline-start: 11px;
  }

  input,
  label {
    grid-area: 1 / 2;
    padding-inline: 15px;
    font-size: 16px;
  }

  input {
    width: 100%;
    height: 54px;
    padding-top: 16px;
    outline: none;
    color: var(--text);
  }

  /* The label sits in the empty field, and above the text once there is any. */
  label {
    cursor: text;
    transition: 0.15s;
  }

  input:is(:focus, :not(:placeholder-shown)) + label {
    font-size: 12px;
    translate: 0 -12px;
  }

  input:placeholder-shown ~ .text-button {
    display: none;
  }

  .field-error {
    grid-column: 2 / -1;
    padding: 0 15px 8px;
  }
}

.composer {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: end;
  padding: 12px;
  border-top: 1px solid var(--border);

  .icon-button {
    background: var(--field);

    &:disabled {
      color: var(--text-secondary);
      cursor: default;
    }
  }

  [type='submit']:enabled {
    background: var(--accent);
    color: var(--on-accent);
  }
}
