:root {
  --page: #020406;
  --bar: #0d1520;
  --card: #131a24;
  --border: #243041;
  --field: #171a21;
  --accent: #17cbe8;
  --accent-surface: #0c2028;
  --text: #f8fafc;
  --text-secondary: #8a9ab0;
  --danger: #ff8a96;
  --bubble: #2d3340;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    15px/1.45 system-ui,
    sans-serif;
}

h1 {
  font-size: 22px;
  line-height: 1.25;
}

small,
label {
  color: var(--text-secondary);
  font-size: 13px;
}

label {
  display: grid;
  gap: 4px;
}

input,
select,
button {
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--field);
  color: var(--text);
  font: inherit;
  font-size: 15px;
  text-overflow: ellipsis;
}

button {
  font-weight: 600;
  cursor: pointer;
  &:hover {
    filter: brightness(1.15);
  }
  &.primary {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--page);
  }
  &.danger {
    color: var(--danger);
  }
}

.card {
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}

.dialog {
  display: grid;
  gap: 14px;
  width: min(400px, 100% - 32px);
  margin: 10vh auto;
  padding: 24px;
}

.provider-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 12px;
  background: #b86a05;
  font-size: 17px;
  font-weight: 700;
  &.whatsapp {
    background: #15994a;
  }
  &.instagram {
    background: #e1306c;
  }
  &.messenger {
    background: #1877f2;
  }
  &.telegram {
    background: #1d8fc4;
  }
  &.tiktok {
    background: var(--bubble);
  }
}
