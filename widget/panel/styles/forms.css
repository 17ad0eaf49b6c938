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
  gap: 4px;
  padding: 8px 16px 16px;

  label {
    font-size: 13px;
    font-weight: 600;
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
