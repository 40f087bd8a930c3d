.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 5px 28px 0 34px;
  box-sizing: border-box;
  font: 16px Inter-SemiBold;
}

.status-bar::before {
  content: attr(data-time);
}

.home-indicator {
  position: absolute;
  inset: auto 32% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.system-dialog {
  --accent: light-dark(#0062cc, #5cadff);
  --card: light-dark(#fff, #2c2c2e);
  --ground: light-dark(#f2f2f7, #1c1c1e);
  --secondary: light-dark(#5f5f66, #aeaeb4);
  --separator: light-dark(#d1d1d6, #48484a);

  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  outline: 0;
  overflow: hidden;
  background: none;
  font: 17px/22px Inter-Regular;

  &::backdrop {
    background: none;
  }

  & > * {
    height: 100%;
    box-sizing: border-box;
  }

  :where(h1, h2, p) {
    margin: 0;
    font: inherit;
  }

  :where(h1) {
    font-family: Inter-SemiBold;
  }
}

:where(.system-dialog) :where(button, a) {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;

  &:active {
    opacity: 0.6;
  }
}

.scrim {
  display: flex;
  background: #0006;
}

.permission-prompt {
  width: 270px;
  margin: auto;
  border-radius: 14px;
  background: var(--ground);
  text-align: center;

  h1 {
    padding: 20px 16px 4px;
  }

  p {
    padding: 0 16px 20px;
    font-size: 13px;
    line-height: 18px;
  }

  div {
    display: flex;
    border-top: 1px solid var(--separator);
  }

  button {
    flex: 1;
    color: var(--accent);
  }

  button + button {
    border-left: 1px solid var(--separator);
    font-family: Inter-SemiBold;
  }
}

.system-settings {
  padding: var(--inset-top) 16px;
  background: var(--ground);

  button {
    color: var(--accent);
  }

  h1 {
    margin: 4px 0 28px;
    font-size: 32px;
    line-height: 40px;
  }

  h2 {
    margin: 0 16px 8px;
    color: var(--secondary);
    font-size: 13px;
    text-transform: uppercase;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 10px 16px;
    border-radius: 12px;
    background: var(--card);
  }

  input {
    width: 51px;
    height: 31px;
    margin: 0;
    border-radius: 16px;
    appearance: none;
    background: radial-gradient(circle, #fff 13px, #0000 14px) left / 31px
      no-repeat var(--separator);
    transition: background 0.15s;
    cursor: pointer;
  }

  input:checked {
    background-color: #34c759;
    background-position: right;
  }
}

.file-sheet {
  display: grid;
  flex: 1;
  gap: 12px;
  margin-top: auto;
  padding: 20px 16px var(--inset-bottom);
  border-radius: 20px 20px 0 0;
  background: var(--ground);

  header {
    display: flex;
    align-items: center;
    gap: 12px;
    margin-bottom: 4px;
  }

  h1 {
    font-size: 15px;
    line-height: 20px;
    overflow-wrap: anywhere;
  }

  p {
    color: var(--secondary);
    font-size: 13px;
  }

  .file-icon {
    display: grid;
    flex: none;
    place-items: center;
    width: 44px;
    height: 56px;
    border-radius: 6px;
    background: #fff;
    box-shadow: 0 1px 4px #0003;
    color: #b3261e;
    font: 12px Inter-SemiBold;
    object-fit: cover;
  }

  .action-group {
    display: grid;
    border-radius: 12px;
    background: var(--card);
    color: var(--accent);
    line-height: 52px;
    text-align: center;
  }

  a + a {
    border-top: 1px solid var(--separator);
  }
}

.viewfinder {
  display: flex;
  flex-direction: column;
  padding: var(--inset-top) 0 var(--inset-bottom);
  background: #000;
  color: #fff;

  .picture {
    position: relative;
    flex: 1;
  }

  .picture :is(img, video) {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }

  .live::after {
    content: '';
    position: absolute;
    inset: 0;
    width: 72px;
    height: 72px;
    margin: auto;
    border: 1px solid #ffd60a;
  }

  [role='alert'] {
    position: absolute;
    inset: auto 16px 16px;
    text-align: center;
  }

  .source-strip {
    display: flex;
    gap: 8px;
    padding: 16px;
    overflow-x: auto;
  }

  .source-strip img {
    display: block;
    width: 56px;
    height: 44px;
    border-radius: 8px;
    background: #222;
    object-fit: cover;
    opacity: 0.6;
  }

  .source-strip [aria-pressed='true'] img {
    outline: 2px solid #ffd60a;
    outline-offset: 2px;
    opacity: 1;
  }

  .shutter-bar {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    align-items: center;
    height: 104px;
  }

  .shutter-bar [aria-pressed='true'] {
    color: #ffd60a;
  }

  .shutter {
    width: 74px;
    height: 74px;
    padding: 3px;
    border: 4px solid #fff;
    border-radius: 50%;
    background: #fff content-box;
  }

  .shutter:disabled {
    opacity: 0.5;
  }

  .confirm-bar {
    display: flex;
    align-items: end;
    justify-content: space-between;
    height: 150px;
    padding: 0 28px 30px;
  }
}
