.panel[open] {
  display: flex;
  flex-direction: column;
  width: 388px;
  height: min(660px, 100dvh - 116px);
  overflow: hidden;
  outline: 1px solid #8a9ab040;
  outline-offset: 0;
  animation: enter 0.2s ease-out;
}

.container .panel:modal {
  position: fixed;
  inset: var(--viewport-top) 0 auto;
  width: 100%;
  max-width: none;
  height: var(--viewport-height);
  max-height: none;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom)
    env(safe-area-inset-left);
  border-radius: 0;
  font-size: 16px;
  line-height: 22px;
  overscroll-behavior: contain;
}

@keyframes enter {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}

.header {
  --link: var(--accent);

  display: flex;
  align-items: center;
  padding-block: 14px;
  padding-inline: 16px 6px;
  background: linear-gradient(135deg, #103b49, #132234 70%);
  color: #f8fafc;

  .icon-button {
    color: #c8d8e8;

    &:hover {
      background: #ffffff1a;
    }
  }
}

.avatar {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;

  &[data-online]::after {
    content: '';
    position: absolute;
    inset-inline-end: -2px;
    bottom: -2px;
    width: 10px;
    height: 10px;
    border: 3px solid #113342;
    border-radius: 50%;
    background: #4ade80;
  }
}

.titles {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  justify-items: start;
  margin-inline-start: 12px;

  h2 {
    max-width: 100%;
    overflow: hidden;
    font-size: 17px;
    font-weight: 700;
    line-height: 23px;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  p {
    color: #c8d8e8;
    font-size: 13px;
    line-height: 18px;
  }
}

@media (max-width: 359px) {
  .header {
    padding-inline: 12px 0;
  }

  .titles h2 {
    font-size: 16px;
  }
}

.notice {
  padding: 6px 16px;
  background: #fff3d6;
  color: #6b4700;
  font-size: 13px;
  font-weight: 600;
  text-align: center;

  &:empty {
    display: none;
  }

  @media (prefers-color-scheme: dark) {
    background: #33260c;
    color: #fbbf4d;
  }
}

.viewer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 64px 12px;
  background: #020406f0;
  color: #f8fafc;

  img {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: scale-down;
  }

  .icon-button {
    position: absolute;
    top: 12px;
    inset-inline-end: 12px;
    background: #ffffff26;
  }
}
