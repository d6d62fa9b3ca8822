/* The colours are those of the app's theme. */
:root {
  --background: #dff6f0;
  --surface: #ffffff;
  --text: #1e293b;
  --text-secondary: #55647a;
  --primary: #34d399;
  --on-primary: #053b2c;
  --primary-dark: #047857;
  --primary-soft: #d1fae5;
  --warning: #92400e;
  --warning-soft: #fef3c7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1512;
    --surface: #16241f;
    --text: #e8f1ee;
    --text-secondary: #9fb3ac;
    --primary-dark: #6ee7b7;
    --primary-soft: #0f3d2e;
    --warning: #fcd34d;
    --warning-soft: #3d2f0c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 440px;
  min-height: 100svh;
  margin-inline: auto;
  padding: 28px 20px 12px;
  background: var(--background);
  color: var(--text);
  font-family: Poppins, system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

:lang(ko) {
  word-break: keep-all;
}

:lang(ur) {
  line-height: 1.8;
}

header img {
  display: block;
  margin-inline: auto;
}

main {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 24px;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.3;
}

h2 {
  font-size: 1rem;
}

p {
  color: var(--text-secondary);
  font-size: 0.9375rem;
}

a {
  color: var(--primary-dark);
}

a:active {
  opacity: 0.7;
}

a:focus-visible {
  outline: 2px solid var(--primary-dark);
  outline-offset: 2px;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

nav a {
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  padding-inline: 6px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-decoration: none;
}

nav a[aria-current='true'] {
  color: var(--primary-dark);
  font-weight: 700;
}

.stack {
  display: grid;
  gap: 12px;
  text-align: center;
  text-wrap: balance;
}

.card {
  padding: 28px 20px 20px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(6 78 59 / 7%);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.store-mark {
  flex: none;
  width: 22px;
  height: 22px;
  fill: currentColor;
}

.tile {
  display: grid;
  place-items: center;
  justify-self: center;
  width: 72px;
  height: 72px;
  border-radius: 22px;
  background: var(--primary-soft);
  color: var(--primary-dark);
}

.tile.warning {
  background: var(--warning-soft);
  color: var(--warning);
}

.tile .icon {
  width: 36px;
  height: 36px;
}

.overline {
  display: block;
  color: var(--text-secondary);
  font-size: 1rem;
  font-weight: 400;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button {
  display: flex;
  flex: 1 1 150px;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  padding: 8px 12px;
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
}

.button.primary {
  margin-top: 8px;
  background: var(--primary);
  color: var(--on-primary);
}

.code {
  color: var(--primary-dark);
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.1em;
  line-height: 1.2;
  -webkit-user-select: all;
  user-select: all;
}
