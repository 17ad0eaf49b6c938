/* On the host, an important rule from inside the shadow root overrides every rule of the page. */
:host {
  all: initial !important;
  display: contents !important;
}

:host::before,
:host::after,
[hidden] {
  display: none !important;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

.container {
  --accent: #17cbe8;
  --on-accent: #020406;
  --surface: #fff;
  --field: #f1f4f8;
  --border: #dde3ea;
  --bubble: #eef2f6;
  --text: #0d1520;
  --text-secondary: #556476;
  --link: #076b7c;
  --danger: #b81d36;
  --danger-surface: #fdecee;
  --shadow: 0 12px 48px #02040638, 0 2px 8px #0204061f;

  position: fixed;
  z-index: 2147483647;
  inset: auto 20px calc(20px + env(safe-area-inset-bottom)) auto;
  overflow: visible;
  color: var(--text);
  font:
    15px/21px system-ui,
    sans-serif;
  -webkit-tap-highlight-color: transparent;

  &[data-position='left'] {
    right: auto;
    left: 20px;
  }

  @media (prefers-color-scheme: dark) {
    --surface: #0d1520;
    --field: #171f2b;
    --border: #243041;
    --bubble: #232c3a;
    --text: #f8fafc;
    --text-secondary: #9aa9bd;
    --link: #17cbe8;
    --danger: #ff8a96;
    --danger-surface: #34161c;

    color-scheme: dark;
  }

  @media print {
    display: none;
  }
}

button {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

svg {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.launcher {
  position: relative;
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  border-radius: 50%;
  background: var(--accent);
  box-shadow:
    0 6px 24px #17cbe859,
    0 2px 8px #02040640;
  color: var(--on-accent);
  transition: scale 0.15s;

  &:hover {
    scale: 1.06;
  }

  &:active,
  &[aria-busy] {
    scale: 0.94;
    opacity: 0.8;
  }

  svg {
    grid-area: 1 / 1;
    width: 28px;
    height: 28px;
    transition: 0.2s;
  }

  &[aria-expanded='true'] svg:first-of-type,
  &[aria-expanded='false'] svg:last-of-type {
    opacity: 0;
    scale: 0.5;
  }
}

.badge {
  position: absolute;
  top: -4px;
  right: -4px;
  min-width: 24px;
  padding: 0 5px;
  border: 2px solid #fff;
  border-radius: 12px;
  background: #d91f3c;
  color: #fff;
  font-size: 12px;
  font-weight: 700;
  line-height: 20px;
}

.launcher-error,
.unread-preview,
.panel {
  position: absolute;
  inset: auto 0 76px auto;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--shadow);

  [data-position='left'] & {
    right: auto;
    left: 0;
  }
}

.launcher-error {
  width: 240px;
  padding: 12px 16px;
}

.badge:empty,
.launcher-error:empty {
  display: none;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  user-select: none;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
