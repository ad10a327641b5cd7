:root {
  color-scheme: light dark;
  --page: #f8fafc;
  --card: #ffffff;
  --border: #e2e8f0;
  --text: #0f172a;
  --secondary-text: #64748b;
  --error-text: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #020617;
    --card: #0f172a;
    --border: #1e293b;
    --text: #f1f5f9;
    --secondary-text: #94a3b8;
    --error-text: #fca5a5;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 16px/1.5 Inter, system-ui, sans-serif;
}

header {
  padding: 56px 16px 88px;
  border-radius: 0 0 24px 24px;
  background: linear-gradient(135deg, #3b82f6, #2563eb, #1e40af);
  color: #ffffff;
  font-size: 30px;
  font-weight: 800;
  text-align: center;
}

main {
  width: min(420px, 100% - 32px);
  margin: -48px auto 24px;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

h1 {
  margin: 0;
  font-size: 22px;
}

p,
small {
  display: block;
  margin: 4px 0 0;
  color: var(--secondary-text);
  font-size: 14px;
}

[role='alert'] {
  color: var(--error-text);
}

label {
  display: block;
  margin: 16px 0 4px;
  font-size: 14px;
  font-weight: 600;
}

input,
button {
  width: 100%;
  height: 48px;
  padding: 0 12px;
  font: inherit;
}

input {
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--page);
}

button {
  margin-top: 24px;
  border: 0;
  border-radius: 14px;
  background: linear-gradient(90deg, #2563eb, #1d4ed8);
  color: #ffffff;
  font-weight: 700;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid #3b82f6;
  outline-offset: 1px;
}
