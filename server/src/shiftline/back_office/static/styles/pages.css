/* Overview */
.steps > li {
  flex-wrap: wrap;
  justify-content: flex-start;
  padding-block: 14px;
}
.steps > li > div {
  flex: 1 1 200px;
}
.chart {
  display: block;
  width: 100%;
  height: 220px;
  overflow: visible;
}
.chart text {
  fill: var(--text-secondary);
  font-size: 12px;
}
.chart line {
  stroke: var(--border);
}
.chart rect {
  fill: var(--strip);
}
.chart g:hover rect {
  opacity: 0.8;
}
.chart-frame {
  padding: 12px 20px 36px 56px;
}
.legend {
  gap: 4px 16px;
  font-size: 13px;
}
.legend li::before {
  content: '';
  display: inline-block;
  width: 9px;
  height: 9px;
  margin-right: 6px;
  border-radius: 3px;
  background: var(--strip);
}

/* Roster */
.roster-scroll {
  max-height: max(420px, 100vh - 310px);
  scroll-padding: 40px 0 0 160px;
}
.roster thead {
  position: sticky;
  top: 0;
  z-index: 2;
  box-shadow: 0 1px var(--border);
}
.roster {
  table-layout: fixed;
  min-width: 930px;
  user-select: none;
}
.roster :is(th, td) {
  height: 40px;
  padding: 2px 1px;
  text-align: center;
  font-size: 12px;
}
.roster thead th {
  line-height: 1.3;
  font-weight: 500;
}
.roster thead strong {
  display: block;
}
.roster tr > :first-child {
  position: sticky;
  left: 0;
  z-index: 1;
  width: 160px;
  padding: 0 8px 0 20px;
  border-right: 1px solid var(--border);
  background: var(--card);
  text-align: left;
  font-size: 13px;
}
.roster thead tr > :first-child,
.roster .is-weekend {
  background: var(--field);
}
.roster tbody tr:hover {
  background: none;
}
.roster .is-holiday {
  background: light-dark(#fff1f2, #2a1220);
}
.roster .is-today strong {
  width: 22px;
  margin: auto;
  border-radius: 7px;
  background: var(--brand);
  color: #fff;
}
.roster td {
  cursor: cell;
}
.roster td:focus-visible {
  outline-offset: -2px;
}
.roster td[aria-selected='true'] {
  background: light-dark(#bfdbfe, #1e40af);
}
.shift-code {
  display: inline-block;
  width: 26px;
  max-width: 100%;
  overflow: hidden;
  border-radius: 7px;
  background: var(--fill);
  color: var(--tone-text);
  font-size: 12px;
  font-weight: 600;
  line-height: 26px;
  text-align: center;
  white-space: nowrap;
  vertical-align: middle;
}
.has-leave {
  position: relative;
}
.has-leave::after {
  content: '';
  position: absolute;
  top: 3px;
  right: 0;
  width: 10px;
  height: 10px;
  border: 1px solid var(--card);
  border-radius: 50%;
  background: #8b5cf6;
}
.shift-legend {
  gap: 8px 20px;
  font-size: 13px;
}
.selection-bar {
  position: fixed;
  bottom: 20px;
  z-index: 3;
  align-self: center;
  padding: 10px 12px 10px 20px;
  box-shadow: var(--raised-shadow);
}
.selection-bar output {
  margin-right: 8px;
  color: var(--text);
  font-weight: 600;
}
.weekdays {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(140px, 1fr));
  gap: 12px;
}
.rotation-step {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 120px;
  gap: 12px;
}
.rotation-step:has(option[value='']:checked)
  + .rotation-step:has(option[value='']:checked) {
  display: none;
}

/* Employees */
.team-list {
  max-height: 300px;
  overflow-y: auto;
  border-bottom: 1px solid var(--border);
}

/* Temporary passwords */
.slips {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(300px, 1fr));
  gap: 12px;
}
.slip {
  border-style: dashed;
  border-color: var(--border-strong);
  box-shadow: none;
  break-inside: avoid;
  overflow-wrap: anywhere;
}
.slip code {
  color: var(--text);
  font-size: 15px;
  font-weight: 600;
}

/* Audit log */
.audit-subject {
  min-width: 180px;
  overflow-wrap: anywhere;
}
.changes {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 16px;
  min-width: 280px;
  max-width: 480px;
  font-size: 13px;
  overflow-wrap: anywhere;
}
.changes summary {
  color: var(--accent);
  cursor: pointer;
}
.changes pre {
  max-height: 240px;
  margin: 4px 0;
  padding: 8px;
  overflow: auto;
  border-radius: 8px;
  background: var(--subtle);
  white-space: pre-wrap;
}

/* Print templates */
.placeholders li {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
  padding: 3px 0;
  text-align: right;
}
.placeholders button {
  padding: 2px 7px;
  border: 0;
  border-radius: 6px;
  background: var(--tint);
  color: light-dark(#1d4ed8, #93c5fd);
  font-size: 12px;
}
.logo-preview {
  align-self: center;
  max-width: 100%;
  max-height: 110px;
  padding: 8px;
  border-radius: var(--cell-radius);
  background: #fff;
}
.field-list {
  position: sticky;
  top: 20px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
}
.field-list .card-body {
  padding-top: 4px;
}
