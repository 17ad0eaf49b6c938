.unread-preview {
  display: flex;
  align-items: start;
  width: min(320px, 100vw - 40px);
  outline: 1px solid #8a9ab040;
  animation: enter 0.2s ease-out;

  > :first-child {
    flex: 1;
    min-width: 0;
    padding-block: 12px 14px;
    padding-inline-start: 16px;
    border-radius: inherit;
    text-align: start;
  }

  strong,
  span {
    display: -webkit-box;
    overflow: hidden;
    overflow-wrap: anywhere;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 3;
  }

  strong {
    font-weight: 700;
    -webkit-line-clamp: 1;
  }

  .icon-button {
    color: var(--text-secondary);
  }
}
