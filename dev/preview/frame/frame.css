:root {
  --surface: light-dark(#fffdf9, #27221e);
  --muted: light-dark(#ece4d6, #342e28);
  --secondary: light-dark(#5c5347, #b7ac9d);

  color-scheme: light dark;
  background: light-dark(#e2d9c8, #110f0d);
  color: light-dark(#221e1a, #f3eee6);
  font: 13px/18px Inter-Regular;
}

body {
  margin: 0;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 64px;
  min-height: 100vh;
  padding: 16px;
  box-sizing: border-box;
}

.phone {
  padding: 11px;
  border-radius: 58px;
  background: #0b0a09;
  box-shadow:
    0 0 0 3px #57504a,
    0 24px 48px #0004;
}

iframe {
  display: block;
  /* A short window gets a shorter phone, so the main action stays in view. */
  max-height: max(100vh - 54px, 568px);
  border: 0;
  border-radius: 47px;
}

aside {
  display: grid;
  gap: 12px;
  width: 460px;
}

h1 {
  margin: 0;
  font: 28px/32px Bitter-Bold;
}

h2 {
  margin: 0;
  font: 15px/20px Bitter-Bold;
}

p {
  margin: -6px 0 4px;
  color: var(--secondary);
}

[role='alert'] {
  margin: 0;
  padding: 12px 16px;
  border-radius: 14px;
  background: light-dark(#fbe3df, #45221f);
  color: light-dark(#b3261e, #ff9a8f);
}

section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--surface);
}

button,
select {
  height: 32px;
  padding: 0 12px;
  border: 0;
  border-radius: 9px;
  background: var(--muted);
  color: inherit;
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}

button:hover {
  background: light-dark(#e0d5c2, #453d35);
}

button:disabled {
  opacity: 0.5;
  cursor: progress;
}

button:is([aria-pressed='true'], [aria-busy='true']) {
  background: #f98a3c;
  color: #221e1a;
}

button[aria-busy='true'] {
  animation: pulse 0.7s infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 1;
  }
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.row {
  display: grid;
  grid-template-columns: 88px 1fr;
  align-items: center;
}

.row > span {
  color: var(--secondary);
}

.segments {
  display: flex;
  border-radius: 9px;
  background: var(--muted);
}

.segments button {
  flex: 1;
  padding: 0 8px;
}
