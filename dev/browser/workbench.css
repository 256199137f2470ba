@import './controls.css';

body {
  background: var(--page);
}

.controls.workbench {
  --phone-height: min(864px, 100dvh - 24px);

  display: flex;
  align-items: center;
  justify-content: center;
  gap: 36px;
  height: 100dvh;
  padding: 0 20px;

  iframe {
    flex: none;
    width: 410px;
    height: var(--phone-height);
    border: 10px solid light-dark(#15181b, #30363c);
    border-radius: 36px;
    background: var(--card);
    box-shadow: 0 16px 48px rgb(0 0 0 / 22%);
  }

  aside {
    display: grid;
    flex: 0 1 720px;
    grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
    align-content: start;
    gap: 16px;
    height: var(--phone-height);
    padding: 12px 2px;
    overflow-y: auto;
  }

  header {
    grid-column: 1 / -1;
    flex-wrap: wrap;

    img {
      width: 44px;
    }
    div {
      flex: 1 1 200px;
    }
    a {
      color: var(--link);
      font-weight: 600;
    }
  }

  h1,
  h2 {
    font-family: Comfortaa-Bold, sans-serif;
  }
  h1 {
    font-size: 22px;
  }
  h2 {
    font-size: 15px;
  }
  ul {
    display: grid;
    gap: 8px;
    list-style: none;
  }
  ul:empty {
    margin-top: -10px;
  }

  .cards {
    display: grid;
    align-content: start;
    gap: 16px;
  }
  .card {
    display: grid;
    gap: 10px;
    padding: 16px;
    border-radius: 16px;
    background: var(--card);
  }
  .number {
    margin-inline-start: auto;
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }
  .copy {
    flex: none;
    width: 72px;
    padding: 0;
  }
  .distances button {
    flex: 1;
    padding: 0 6px;
    font-size: 13px;
    white-space: nowrap;
  }

  .text {
    padding: 10px 12px;
    border-radius: 12px;
    background: var(--well);

    &:first-child {
      background: color-mix(in srgb, var(--accent) 18%, var(--card));
    }
  }

  .search {
    position: relative;
    gap: 8px;

    input {
      flex: 1;
      width: 0;
    }
  }

  .results {
    position: absolute;
    inset: calc(100% + 4px) 0 auto;
    z-index: 1;
    gap: 0;
    padding: 6px;
    border: 1px solid var(--rule);
    border-radius: 12px;
    background: var(--card);
    box-shadow: 0 8px 24px rgb(0 0 0 / 18%);

    li > * {
      display: grid;
      width: 100%;
      padding: 6px 8px;
      border-color: transparent;
      border-radius: 8px;
      text-align: start;
    }
    small {
      font-weight: 400;
    }
  }

  [role='switch'] {
    width: 46px;
    height: 28px;
    margin: 0;
    border-radius: 14px;
    background: radial-gradient(circle, #fff 10px, transparent 11px) 0 / 28px 28px no-repeat #858c94;
    appearance: none;
    cursor: pointer;
    transition: background 150ms;

    &:checked {
      background-color: #d66b00;
      background-position: 100%;
    }
  }

  .panel-toggle {
    display: none;
  }

  /* The app fills the window, and the panel opens over it. */
  @media (width < 820px) {
    display: grid;
    grid-template: minmax(0, 1fr) auto / 100%;
    gap: 0;
    padding: 0;

    iframe,
    aside {
      grid-area: 1 / 1;
      width: 100%;
      height: 100%;
      border: 0;
      border-radius: 0;
      box-shadow: none;
    }
    aside {
      padding: 16px;
      background: var(--page);
    }
    &[data-panel-open='false'] aside {
      display: none;
    }
    .panel-toggle {
      display: block;
      border: 0;
      border-radius: 0;
      background: #15181b;
      color: var(--accent);
    }
  }
}
