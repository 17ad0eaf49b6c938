.messages {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;

  > .icon-button {
    position: absolute;
    bottom: 12px;
    left: calc(50% - 22px);
    border: 1px solid var(--border);
    background: var(--surface);
    box-shadow: 0 2px 12px #02040633;
  }
}

.scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow: hidden auto;
  outline-offset: -2px;
  overscroll-behavior: contain;
  scrollbar-width: thin;
}

.thread {
  position: relative;
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  padding: 12px 16px;
}

.welcome {
  margin: auto;
  padding: 16px;
  text-align: center;
  text-wrap: balance;

  svg {
    width: 56px;
    height: 56px;
    padding: 14px;
    border-radius: 18px;
    background: #17cbe826;
    color: var(--link);
  }

  h3 {
    margin: 8px 0 4px;
    font-size: 20px;
    font-weight: 700;
    line-height: 28px;
  }

  p {
    color: var(--text-secondary);
  }
}

.skeleton span {
  display: block;
  width: 65%;
  height: 60px;
  margin-top: 12px;
  border-radius: 20px;
  background: var(--bubble);
  animation: pulse 1.4s infinite;

  &:nth-child(2) {
    width: 50%;
    height: 40px;
    margin-inline-start: auto;
  }
}

.typing {
  display: flex;
  gap: 4px;
  width: fit-content;
  margin-top: 12px;
  padding: 16px;
  border-radius: 20px;
  border-end-start-radius: 6px;
  background: var(--bubble);

  span {
    width: 7px;
    height: 7px;
    border-radius: 50%;
    background: var(--text-secondary);
    animation: pulse 1.2s infinite;

    &:nth-child(2) {
      animation-delay: 0.2s;
    }

    &:nth-child(3) {
      animation-delay: 0.4s;
    }
  }
}

@keyframes pulse {
  50% {
    opacity: 0.35;
  }
}
