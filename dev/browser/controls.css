@font-face {
  font-family: Comfortaa-Bold;
  src: url('../../mobile/src/assets/fonts/Comfortaa-Bold.ttf');
  font-weight: 100 900;
}

:root {
  color-scheme: light dark;
  --page: light-dark(#eef2f3, #0a0c0d);
  --card: light-dark(#fff, #1a1f23);
  --well: light-dark(#f3f5f6, #262c32);
  --text: light-dark(#111827, #f9fafb);
  --quiet: light-dark(#5b616b, #b4bac2);
  --rule: light-dark(#d3d7db, #3a424a);
  --link: light-dark(#00707a, #40e0d0);
  --accent: #40e0d0;
  --on-accent: #111827;
  --font: 14px/1.4 system-ui, sans-serif;
}

body {
  margin: 0;
}

.controls {
  color: var(--text);
  font: var(--font);
  accent-color: var(--link);

  &,
  & * {
    box-sizing: border-box;
  }
  :is(h1, h2, p, ul) {
    margin: 0;
    padding: 0;
  }
  small {
    color: var(--quiet);
    font-size: 12.5px;
  }

  :is(button, input, select) {
    color: inherit;
    font: inherit;
  }
  :focus-visible {
    outline: 2px solid var(--link);
    outline-offset: 1px;
  }

  button {
    min-height: 34px;
    padding: 0 14px;
    border: 1px solid var(--rule);
    border-radius: 30px;
    background: none;
    font-weight: 600;
    cursor: pointer;

    &:hover:enabled {
      border-color: var(--link);
    }
    &:disabled {
      opacity: 0.35;
      cursor: default;
    }
    &.primary,
    &[aria-pressed='true'] {
      border-color: transparent;
      background: var(--accent);
      color: var(--on-accent);
    }
  }

  :is(input:not([type='checkbox']), select) {
    min-height: 34px;
    padding: 0 10px;
    border: 1px solid var(--rule);
    border-radius: 10px;
    background: var(--well);
  }

  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
  }
  .row select {
    width: 168px;
  }
}
