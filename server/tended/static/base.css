@font-face {
  font-family: Montserrat;
  font-weight: 100 900;
  font-display: swap;
  src: url("/fonts/montserrat.ttf") format("truetype");
}

:root {
  --background: #ffffff;
  --surface: #f4f6f2;
  --surface-raised: #e7ebe4;
  --border: #dde3da;
  --text: #17211b;
  --text-secondary: #566259;
  --primary: #1f4d36;
  --on-primary: #ffffff;
  --warning: #7a4e00;
  --warning-surface: #fcefd0;
  --danger: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c1511;
    --surface: #15231b;
    --surface-raised: #203328;
    --border: #2a4133;
    --text: #ecf1ed;
    --text-secondary: #a2b1a7;
    --primary: #e7be5a;
    --on-primary: #1b1400;
    --warning: #f2cf7e;
    --warning-surface: #372c10;
    --danger: #ff9a8f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 30rem;
  margin: 0 auto;
  padding: max(24px, env(safe-area-inset-top)) 16px max(40px, env(safe-area-inset-bottom));
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Montserrat,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.25;
  text-wrap: balance;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 40px;
  font-size: 1.125rem;
  font-weight: 700;
}

.secondary {
  color: var(--text-secondary);
}

.card {
  display: grid;
  gap: 8px;
  padding: 20px;
  border-radius: 24px;
  background: var(--surface);
}

.code {
  font-size: 2rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  user-select: all;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  margin: 8px 0;
  padding: 8px 24px;
  border: 0;
  border-radius: 9999px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}
