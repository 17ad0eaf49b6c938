body {
  display: grid;
  grid-template-columns: 290px 1fr;
  height: 100dvh;
}

aside {
  display: grid;
  align-content: start;
  gap: 16px;
  padding: 24px 16px;
  overflow-y: auto;
  background: var(--bar);
  h2,
  summary {
    padding: 8px 0 4px;
    color: var(--text-secondary);
    font-size: 13px;
    font-weight: 600;
  }
  form {
    display: grid;
    gap: 8px;
  }
}

nav button {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 6px 8px;
  border-color: transparent;
  background: none;
  text-align: start;
  &[aria-current='true'] {
    border-color: var(--accent);
    background: var(--accent-surface);
  }
  small {
    display: block;
    font-weight: 400;
  }
}

main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 24px;
  overflow-y: auto;
  > header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 48px;
  }
}

#error {
  color: var(--danger);
  white-space: pre-wrap;
}

#connection-fields {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 4px 16px;
  padding: 16px;
  dt {
    color: var(--text-secondary);
  }
  dd {
    font-family: ui-monospace, monospace;
    overflow-wrap: anywhere;
    user-select: all;
  }
}

#account-view {
  display: flex;
  flex: 1;
  gap: 16px;
  min-height: 420px;
}

.pane {
  display: flex;
  flex: 2;
  flex-direction: column;
  &:first-child {
    flex: 3;
  }
}

.pane-header {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 12px;
  padding: 16px;
  border-bottom: 1px solid var(--border);
}

.thread {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  overflow-y: auto;
  background: var(--page);
  &:empty::before {
    margin: auto;
    color: var(--text-secondary);
    content: attr(data-empty-text);
  }
}

.entry {
  display: grid;
  justify-items: end;
  align-self: end;
  gap: 2px;
  max-width: 80%;
  &.customer {
    justify-items: start;
    align-self: start;
  }
}

.bubble {
  display: grid;
  gap: 6px;
  padding: 9px 14px;
  border-radius: 20px;
  background: var(--bubble);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  .api & {
    background: var(--accent-surface);
    box-shadow: inset 0 0 0 1px #17cbe855;
  }
  .owner & {
    background: var(--accent);
    color: var(--page);
  }
  img,
  video {
    max-width: 100%;
    height: 180px;
    border-radius: 12px;
    object-fit: contain;
  }
  a {
    color: inherit;
  }
}

.composer {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8px;
  padding: 16px;
  border-top: 1px solid var(--border);
  [type='file'] {
    grid-column: 1 / -1;
    min-height: 0;
    padding: 0;
    border: 0;
    border-radius: 0;
    background: none;
    color: var(--text-secondary);
    font-size: 13px;
  }
  ::file-selector-button {
    margin-inline-end: 8px;
    padding: 6px 12px;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: var(--field);
    color: var(--text);
  }
}

#table-view {
  overflow: auto;
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td,
  p {
    padding: 12px 16px;
    text-align: start;
    vertical-align: top;
    white-space: pre-wrap;
  }
  th,
  p {
    color: var(--text-secondary);
  }
  td {
    border-top: 1px solid var(--border);
  }
}

@media (width < 900px) {
  body {
    display: block;
    height: auto;
  }
  #account-view {
    display: grid;
    grid-auto-rows: 520px;
  }
}
