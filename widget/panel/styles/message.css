.message {
  display: flex;
  flex-direction: column;
  align-items: start;
  margin-top: 12px;

  &.continues-group {
    margin-top: 3px;
  }
}

.day {
  align-self: center;
  margin-bottom: 12px;
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;

  &:empty {
    display: none;
  }

  &::first-letter {
    text-transform: uppercase;
  }
}

.bubble {
  position: relative;
  max-width: 84%;
  overflow: hidden;
  border-radius: 20px;
  /* Transparent, except in forced-colours mode, which removes backgrounds. */
  outline: 1px solid transparent;
  background: var(--bubble);

  p {
    padding: 9px 14px;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }

  :focus-visible {
    outline-color: currentColor;
    outline-offset: -2px;
  }

  audio,
  video {
    display: block;
    width: 280px;
    max-width: 100%;
    max-height: 280px;
  }

  audio {
    height: 52px;
    padding: 6px;
  }
}

.from-business {
  .bubble {
    border-end-start-radius: 6px;
  }

  &.continues-group .bubble {
    border-start-start-radius: 6px;
  }

  p a {
    color: var(--link);
  }
}

.from-visitor {
  align-items: end;

  .bubble {
    border-end-end-radius: 6px;
    background: var(--accent);
    color: var(--on-accent);
  }

  .bubble:has(.image) {
    background: var(--bubble);
    color: var(--text);
  }

  &.continues-group .bubble {
    border-start-end-radius: 6px;
  }

  &[data-status='pending'] .bubble {
    opacity: 0.75;
  }

  &[data-status='failed'] {
    .bubble {
      outline-color: var(--danger);
      outline-offset: -1px;
      background: var(--danger-surface);
      color: var(--text);
    }

    .caption {
      margin-block: -4px;
      margin-inline-end: -8px;
      color: var(--danger);
      font-size: 13px;
    }
  }
}

.caption {
  display: flex;
  align-items: center;
  margin: 4px 4px 0;
  color: var(--text-secondary);
  font-size: 12px;
  line-height: 16px;
}

.actions {
  flex: none;
  margin-inline-start: 4px;

  .text-button {
    padding: 0 8px;
    font-size: 13px;
  }

  :last-child {
    color: var(--text-secondary);
  }
}

.image {
  display: block;
  max-width: 100%;
  border-radius: inherit;
  cursor: zoom-in;

  img {
    display: block;
    width: 240px;
    max-width: 100%;
    height: auto;
    min-height: 60px;
    max-height: 280px;
    border-radius: inherit;
    object-fit: cover;
  }
}

.file {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  column-gap: 10px;
  justify-items: start;
  padding: 10px;
  padding-inline-end: 16px;
  text-decoration: none;

  svg {
    grid-row: span 2;
    width: 42px;
    height: 42px;
    padding: 10px;
    border-radius: 12px;
    background: #103b49;
    color: var(--accent);
  }

  strong {
    max-width: 100%;
    overflow: hidden;
    font-weight: 600;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  small {
    font-size: 13px;
    opacity: 0.8;
  }
}
