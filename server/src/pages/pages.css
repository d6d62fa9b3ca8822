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
  --danger: #b91c1c;
  --danger-soft: #fee2e2;
  --danger-fill: #b91c1c;
  --border: #e2e8f0;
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
    --danger: #fca5a5;
    --danger-soft: #451a1a;
    --border: #24352f;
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

a:active,
button:active {
  opacity: 0.7;
}

:focus-visible {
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

.tile.danger {
  background: var(--danger-soft);
  color: var(--danger);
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
  border: 0;
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-weight: 700;
  text-align: center;
  cursor: pointer;
  text-decoration: none;
}

.button.primary {
  margin-top: 8px;
  background: var(--primary);
  color: var(--on-primary);
}

.button.danger {
  background: var(--danger-fill);
  color: #ffffff;
}

.button.text {
  min-height: 44px;
  background: none;
  color: var(--primary-dark);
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

.section {
  display: grid;
  gap: 8px;
}

.section h2 {
  font-size: 1.125rem;
}

.caption {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.lead {
  color: var(--text);
  font-size: 1rem;
}

.address {
  color: var(--text);
  font-weight: 700;
}

a.address {
  justify-self: start;
  padding-block: 10px;
  color: var(--primary-dark);
}

.rows {
  padding-inline: 16px;
  border-radius: 20px;
  background: var(--surface);
  font-size: 0.9375rem;
}

.rows > div {
  display: grid;
  gap: 2px;
  padding-block: 14px;
}

.rows > div + div {
  border-top: 1px solid var(--border);
}

dt {
  font-weight: 700;
}

dd {
  color: var(--text-secondary);
}

dd.warning {
  color: var(--warning);
}

form {
  display: grid;
  gap: 6px;
  text-align: start;
  text-wrap: wrap;
}

label {
  font-size: 0.875rem;
  font-weight: 700;
}

#field {
  width: 100%;
  min-height: 56px;
  padding-inline: 14px;
  border: 1px solid var(--text-secondary);
  border-radius: 16px;
  background: none;
  font-family: inherit;
}

#field:not(.code) {
  color: var(--text);
  font-size: 1rem;
}

#field.code {
  text-align: center;
  -webkit-user-select: text;
  user-select: text;
}

#field[aria-invalid] {
  border-color: var(--danger);
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  margin-bottom: 8px;
  font-size: 0.9375rem;
  font-weight: 400;
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--danger-fill);
}

/* Keeps a page's field and button on the first screen of a small phone. */
@media (max-height: 640px) {
  body {
    gap: 12px;
    padding-top: 12px;
  }

  header img {
    width: 40px;
    height: 40px;
  }

  h1 {
    font-size: 1.375rem;
  }

  .card {
    padding-top: 20px;
  }

  .tile {
    width: 52px;
    height: 52px;
    border-radius: 16px;
  }

  .tile .icon {
    width: 28px;
    height: 28px;
  }
}
