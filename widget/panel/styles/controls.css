.icon-button,
.text-button {
  flex: none;
  min-height: 44px;
  transition: 0.15s;

  &:active,
  &[aria-busy='true'] {
    opacity: 0.6;
  }

  &:focus-visible {
    outline-offset: -2px;
  }
}

.icon-button {
  display: grid;
  place-items: center;
  width: 44px;
  border-radius: 50%;
}

.text-button {
  padding: 0 12px;
  border-radius: 12px;
  color: var(--link);
  font-size: 14px;
  font-weight: 600;

  &:hover {
    text-decoration: underline;
  }
}
