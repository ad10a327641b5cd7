.card {
  min-width: 0;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--card);
  box-shadow: var(--card-shadow);
}
.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  padding: 16px 20px 12px;
}
.card h2 .secondary {
  margin-left: 4px;
}
.card-body {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px;
}
.card-header + .card-body {
  padding-top: 4px;
}
.card-toolbar,
.card-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 12px 20px;
}
.card-toolbar {
  border-bottom: 1px solid var(--border);
}
.card-footer {
  border-top: 1px solid var(--border);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 7px;
  min-height: 38px;
  padding: 0 14px;
  border: 1px solid var(--border-strong);
  border-radius: var(--cell-radius);
  background: var(--card);
  color: var(--text);
  font-weight: 600;
  white-space: nowrap;
  transition:
    filter 0.12s,
    background-color 0.12s;
}
.button:hover {
  background-color: var(--subtle);
  text-decoration: none;
}
.button:active {
  filter: brightness(0.92);
}
.button:disabled,
.button[aria-busy] {
  opacity: 0.55;
  pointer-events: none;
}
.button[aria-busy] .icon {
  display: none;
}
.button[aria-busy]::before {
  content: '';
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotate 0.7s linear infinite;
}
.button-primary {
  border-color: transparent;
  background: var(--brand) var(--button-gradient) border-box;
  color: #fff;
  box-shadow: 0 2px 6px rgb(37 99 235 / 28%);
}
.button-primary:hover {
  background-color: var(--brand);
  filter: brightness(1.08);
}
.button-danger {
  color: light-dark(#b91c1c, #fca5a5);
}
.button-small {
  min-height: 30px;
  padding: 0 10px;
  border-radius: 8px;
  font-size: 13px;
}
.button-icon {
  aspect-ratio: 1;
  padding: 0;
}
.button-list {
  display: grid;
  gap: 8px;
}
.button-list .button {
  justify-content: flex-start;
  width: 100%;
}
@keyframes rotate {
  to {
    rotate: 1turn;
  }
}

.badge {
  display: inline-block;
  padding: 2px 9px;
  border-radius: 999px;
  background: var(--fill);
  color: var(--tone-text);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.avatar,
.icon-tile {
  display: grid;
  place-items: center;
  flex: none;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--fill);
  color: var(--tone-text);
  font-size: 12px;
  font-weight: 600;
}
.icon-tile {
  width: 36px;
  height: 36px;
  border-radius: var(--cell-radius);
}
.icon-tile .icon {
  width: 18px;
  height: 18px;
}
.identity {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 0;
  line-height: 1.3;
}
.identity > div {
  min-width: 0;
}
.identity a,
.identity strong,
.identity .secondary {
  display: block;
  max-width: 300px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.identity a,
.record-link {
  color: var(--text);
  font-weight: 600;
}
.identity .secondary {
  font-size: 12px;
}

.notice {
  display: flex;
  align-items: flex-start;
  gap: 10px;
  padding: 11px 14px;
  border-radius: 12px;
  background: var(--fill);
  color: var(--tone-text);
  font-weight: 500;
  overflow-wrap: anywhere;
}
.notice .icon {
  margin-top: 2px;
}
.notice a {
  color: inherit;
  text-decoration: underline;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 48px 20px;
  text-align: center;
}
.empty .icon-tile {
  width: 52px;
  height: 52px;
  margin-bottom: 8px;
  border-radius: 16px;
}
.empty .icon-tile .icon {
  width: 24px;
  height: 24px;
}
.empty p {
  max-width: 440px;
  color: var(--text-secondary);
}
.empty .row {
  justify-content: center;
  margin-top: 12px;
}
.empty progress {
  width: min(420px, 100%);
  margin: 12px 0 4px;
}

.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 16px;
}
.statistic {
  display: grid;
  grid-template-columns: 1fr auto;
  align-content: start;
  padding: 16px 16px 16px 20px;
  color: var(--text-secondary);
}
.statistic .icon-tile {
  grid-area: 1 / 2 / 3;
}
.statistic strong {
  font-size: 30px;
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.03em;
}
.statistic .secondary {
  grid-column: 1 / -1;
}
a.statistic:hover {
  border-color: var(--accent);
  text-decoration: none;
}

.tabs {
  display: flex;
  gap: 2px;
  max-width: 100%;
  width: fit-content;
  padding: 3px;
  overflow-x: auto;
  border-radius: 12px;
  background: var(--subtle);
}
.tabs a {
  padding: 5px 14px;
  border-radius: 9px;
  color: var(--text-body);
  font-weight: 500;
  white-space: nowrap;
}
.tabs a[aria-current] {
  background: var(--card);
  color: var(--accent);
  font-weight: 600;
  box-shadow: var(--card-shadow);
}
.period {
  min-width: 130px;
  text-align: center;
}

progress {
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  appearance: none;
  background: var(--subtle);
}
progress::-webkit-progress-bar {
  background: var(--subtle);
}
progress::-webkit-progress-value {
  background: var(--blue-gradient);
}
progress::-moz-progress-bar {
  background: var(--blue-gradient);
}

dialog {
  width: min(400px, 92vw);
  padding: 0;
  color: inherit;
}
dialog.card {
  box-shadow: var(--raised-shadow);
}
dialog::backdrop {
  background: rgb(2 6 23 / 55%);
}
dialog .empty {
  padding: 28px 24px 24px;
}
