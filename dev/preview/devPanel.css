.dev-panel {
  --text: light-dark(#000, #fff);
  --text-secondary: light-dark(#595959, #adadad);
  --border: light-dark(#d9d9d9, #333);
  --accent: light-dark(#b42318, #ff9670);

  box-sizing: border-box;
  width: 320px;
  max-height: 100%;
  padding: 24px 2px;
  overflow-y: auto;
  color: var(--text);
  font: 16px/23px Spectral-Medium;

  h1 {
    margin: 0;
    font: 34px/40px CMUSerif-Roman;
  }

  p {
    margin: 4px 0 0;
    color: var(--text-secondary);
    font: 14px/19px Spectral-Regular;
  }

  a {
    color: var(--accent);
  }

  h2,
  small {
    color: var(--text-secondary);
    font: 11px/16px IBMPlexMono-Medium;
    letter-spacing: 1.5px;
    text-transform: uppercase;
  }

  h2 {
    margin: 32px 0 8px;
  }

  h3 {
    margin: 0 0 2px;
    font: inherit;
  }

  h3,
  .copy-button,
  .switch-row {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
}

.dev-panel-row {
  padding: 12px 0;
  border-top: 1px solid var(--border);
}

.copy-button {
  width: 100%;
  padding: 2px 0;
  border: 0;
  background: none;
  color: var(--text-secondary);
  font: 13px/20px IBMPlexMono-Medium;
  cursor: pointer;

  small {
    color: var(--accent);
  }

  &:not(:hover, :focus) small {
    opacity: 0;
  }
}

.switch-row input {
  width: 40px;
  height: 22px;
  margin: 0;
  padding: 3px;
  border: 1px solid;
  border-radius: 2px;
  color: var(--text-secondary);
  cursor: pointer;
  appearance: none;

  &::before {
    display: block;
    width: 14px;
    height: 14px;
    background: currentColor;
    transition: translate 150ms ease;
    content: '';
  }

  &:checked {
    color: var(--accent);
  }

  &:checked::before {
    translate: 18px;
  }
}
