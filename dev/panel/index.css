:root {
  --accent: light-dark(#006b7a, #4ccfe0);
  --on-accent: light-dark(#fff, #00252b);
  --fill: light-dark(#ececf1, #3a3a3c);
  color-scheme: light dark;
  background: light-dark(#e5e5ea, #161618);
  font:
    14px/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}

* {
  margin: 0;
  padding: 0;
  border: 0;
}
h1 {
  font-size: 22px;
}
h2 {
  font-size: 16px;
}
h3,
legend {
  font-size: 13px;
  font-weight: 600;
}
p {
  color: light-dark(#58585d, #aeaeb5);
}
code,
pre {
  font:
    12px/1.5 Menlo,
    Consolas,
    monospace;
  white-space: pre-wrap;
}

#root {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: start;
  gap: 24px;
  padding: 16px;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid light-dark(#1c1c1e, #48484a);
  border-radius: 32px;

  @media (width >= 820px) {
    position: sticky;
    top: 16px;
  }
}

main {
  display: flex;
  flex: 1 320px;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px;
  max-width: 980px;

  > header {
    width: 100%;
  }
  > div {
    display: grid;
    flex: 1 380px;
    gap: 12px;
  }
}

.group {
  border-radius: 12px;
  background: light-dark(#fff, #242426);

  > * {
    padding: 8px 16px;
  }
  > * + * {
    border-top: 1px solid var(--fill);
  }
}

.row,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.row {
  justify-content: space-between;

  > div,
  > textarea {
    flex: 1;
  }
}

.steps > li {
  position: relative;
  display: grid;
  gap: 6px;
  padding: 12px 16px 12px 48px;
  counter-increment: step;

  &::before {
    content: counter(step);
    position: absolute;
    inset: 12px auto auto 16px;
    width: 22px;
    border-radius: 50%;
    background: var(--fill);
    font-weight: 600;
    line-height: 22px;
    text-align: center;
  }
  &[data-done='true']::before {
    content: '✓';
    color: light-dark(#1b7433, #3ddc68);
  }
  &[aria-current='step']::before,
  &[aria-current='step'] .actions button:first-of-type {
    background: var(--accent);
    color: var(--on-accent);
  }
}

button,
textarea,
[type='number'] {
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--fill);
  font: inherit;
  resize: none;
}

button {
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;

  &:active,
  &:disabled {
    opacity: 0.5;
  }
}

[type='number'] {
  width: 64px;
  margin-block: -4px;
}
.error {
  width: 100%;
  color: light-dark(#c4161c, #ff6b63);
}
:valid + .error {
  display: none;
}

[role='switch'] {
  appearance: none;
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 9.5px, transparent 10.5px) left / 24px no-repeat #8e8e93;
  cursor: pointer;

  &:checked {
    background-color: var(--accent);
    background-position: right;
  }
}
