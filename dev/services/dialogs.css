dialog {
  --separator: 0.5px solid light-dark(#c6c6c8, #48484a);
  color-scheme: light dark;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: none;
  font:
    13px/18px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;

  &::backdrop {
    background: #0006;
  }
  header,
  button {
    background: light-dark(#f7f7f7, #2c2c2e);
  }
  header {
    padding: 16px;
    white-space: pre-line;
  }
  form {
    display: flex;
  }

  button {
    min-height: 44px;
    border: 0;
    border-top: var(--separator);
    color: light-dark(#0066d6, #409cff);
    font: inherit;
    font-size: 17px;
    outline-offset: -4px;
    cursor: pointer;

    &:active {
      background: light-dark(#dcdcdf, #3a3a3c);
    }
    &:last-child {
      font-weight: 600;
    }
    &[data-destructive='true'] {
      color: light-dark(#d70015, #ff6961);
    }
  }
}

.alert {
  width: 270px;

  h2 {
    margin: 3px 0;
    font-size: 17px;
    line-height: 22px;
  }
  form {
    flex-direction: row-reverse;
  }
  button {
    flex: 1;
  }
  button + button {
    border-right: var(--separator);
  }
}

.action-sheet {
  width: auto;
  max-width: none;
  margin: auto 8px 16px;

  h2 {
    margin: 0;
    color: light-dark(#636368, #a1a1a8);
    font-size: 13px;
  }
  form {
    flex-direction: column;
  }
  button {
    min-height: 56px;
    font-size: 20px;
  }
  button:nth-last-child(2) {
    border-radius: 0 0 14px 14px;
  }
  button:last-child {
    margin-top: 8px;
    border: 0;
    border-radius: 14px;
  }
}
