/* The tokens mirror the app's src/ui/tokens.ts. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('../fonts/inter-latin-ext.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('../fonts/inter-vietnamese.woff2');
  unicode-range:
    U+0102-0103, U+0110-0111, U+01A0-01A1, U+01AF-01B0, U+1EA0-1EF9;
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('../fonts/inter-latin.woff2');
  unicode-range: U+0000-00FF, U+2000-206F, U+20AC, U+2212;
}

:root {
  color-scheme: light dark;
  --page: light-dark(#f8fafc, #020617);
  --card: light-dark(#ffffff, #0f172a);
  --subtle: light-dark(#f1f5f9, #1e293b);
  --field: light-dark(#f8fafc, #131d33);
  --border: light-dark(#e2e8f0, #1e293b);
  --border-strong: light-dark(#cbd5e1, #334155);
  --tint: light-dark(#eff6ff, #172554);
  --text: light-dark(#0f172a, #f1f5f9);
  --text-body: light-dark(#334155, #cbd5e1);
  --text-secondary: light-dark(#5b6b82, #94a3b8);
  --accent: light-dark(#2563eb, #60a5fa);
  --brand: #2563eb;
  --button-gradient: linear-gradient(135deg, #2563eb, #1d4ed8);
  --navy-gradient: linear-gradient(165deg, #020617 20%, #1e3a8a 130%);
  --blue-gradient: linear-gradient(135deg, #3b82f6, #2563eb, #1e40af);
  --card-shadow: 0 1px 3px rgb(15 23 42 / 6%);
  --raised-shadow: 0 12px 32px rgb(15 23 42 / 18%);
  --cell-radius: 10px;
  --card-radius: 16px;
}

.tone-success {
  --strip: #10b981;
  --fill: light-dark(#d1fae5, #063a2e);
  --tone-text: light-dark(#047857, #6ee7b7);
}
.tone-warning {
  --strip: #f59e0b;
  --fill: light-dark(#fef3c7, #422a0a);
  --tone-text: light-dark(#92400e, #fcd34d);
}
.tone-danger {
  --strip: #ef4444;
  --fill: light-dark(#fee2e2, #47141a);
  --tone-text: light-dark(#b91c1c, #fca5a5);
}
.tone-active {
  --strip: #3b82f6;
  --fill: light-dark(#dbeafe, #172c5e);
  --tone-text: light-dark(#1d4ed8, #93c5fd);
}
.tone-planned {
  --strip: #8b5cf6;
  --fill: light-dark(#ede9fe, #2e1f63);
  --tone-text: light-dark(#6d28d9, #c4b5fd);
}
.tone-teal {
  --strip: #0891b2;
  --fill: light-dark(#cffafe, #083344);
  --tone-text: light-dark(#155e75, #67e8f9);
}
.tone-neutral {
  --strip: light-dark(#cbd5e1, #475569);
  --fill: var(--subtle);
  --tone-text: var(--text-body);
}

*,
::before,
::after {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text-body);
  font:
    14px/1.5 Inter,
    'PingFang TC',
    'Noto Sans TC',
    'Microsoft JhengHei',
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure {
  margin: 0;
  padding: 0;
}
ul,
ol {
  list-style: none;
}
h1,
h2,
h3,
strong {
  color: var(--text);
  font-weight: 600;
}
h1 {
  font-size: 22px;
  font-weight: 700;
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 16px;
  letter-spacing: -0.01em;
}
h3 {
  font-size: 14px;
}
a {
  color: var(--accent);
  text-decoration: none;
}
a:hover,
p a {
  text-decoration: underline;
}
button,
input,
select,
textarea {
  font: inherit;
  color: inherit;
}
button {
  cursor: pointer;
}
code,
.monospace {
  font-family: ui-monospace, Menlo, Consolas, 'DejaVu Sans Mono', monospace;
  font-size: 13px;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon {
  width: 16px;
  height: 16px;
  flex: none;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
  vertical-align: -3px;
}
.secondary {
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 400;
}
.nowrap {
  white-space: nowrap;
  font-variant-numeric: tabular-nums;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
