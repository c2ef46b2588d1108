:root {
  --background: #ffffff;
  --card: #ffffff;
  --border: #e6e6e6;
  --text: #0a0a0a;
  --text-secondary: #525252;
  --accent: #7c3aed;
  --bubble: #a78bfa;
  --accent-fill: #7c3aed0f;
  --accent-border: #7c3aed38;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0a0a;
    --card: #161616;
    --border: #2e2e2e;
    --text: #ffffff;
    --text-secondary: #a8a8a8;
    --accent: #a78bfa;
    --bubble: #7c3aed;
    --accent-fill: #a78bfa1a;
    --accent-border: #a78bfa4d;
  }
}
body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 20px;
  background: var(--background);
  color: var(--text-secondary);
  font: 1rem/1.7 system-ui, "Noto Sans Arabic", sans-serif;
  overflow-wrap: anywhere;
}
header { display: flex; align-items: center; gap: 12px; }
header strong { flex: 1; font-size: 1.25rem; }
h1, h2, dt, strong { color: var(--text); }
h1 { margin: 32px 0 12px; font-size: 1.75rem; line-height: 1.4; }
h2 { margin: 32px 0 8px; font-size: 1.15rem; line-height: 1.5; }
p, ul, ol { margin: 0 0 12px; }
ul, ol { padding-inline-start: 22px; }
li { margin-bottom: 6px; }
li::marker, a { color: var(--accent); }
dl { margin: 12px 0; padding: 0 16px; border: 1px solid var(--border); border-radius: 10px; background: var(--card); }
dt { padding-top: 12px; font-weight: 600; }
dd { margin: 0; padding-bottom: 12px; }
dd + dt { border-top: 1px solid var(--border); }
.summary {
  padding: 14px 16px;
  border: 1px solid var(--accent-border);
  border-radius: 10px;
  background: var(--accent-fill);
  color: var(--text);
}
.pill {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 23px;
  color: var(--text);
  font-size: 0.875rem;
  text-decoration: none;
}
.pill[aria-current] { background: var(--text); color: var(--background); }
footer { margin-top: 40px; padding-top: 20px; border-top: 1px solid var(--border); font-size: 0.875rem; }
nav { display: flex; flex-wrap: wrap; gap: 8px; margin-bottom: 16px; }
