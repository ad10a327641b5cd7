.table-scroll {
  position: relative;
  overflow-x: auto;
  border-radius: inherit;
}
:is(.card-header, .card-toolbar) + .table-scroll {
  border-top-left-radius: 0;
  border-top-right-radius: 0;
}
.table-scroll:not(:last-child) {
  border-bottom-left-radius: 0;
  border-bottom-right-radius: 0;
}
.card-header + .table-scroll {
  border-top: 1px solid var(--border);
}
table {
  width: 100%;
  border-spacing: 0;
}
th,
td {
  padding: 9px 12px;
  text-align: left;
}
:is(th, td):first-child {
  padding-left: 20px;
}
:is(th, td):last-child {
  padding-right: 20px;
}
thead th {
  background: var(--field);
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
tbody :is(th, td) {
  height: 48px;
  border-top: 1px solid var(--border);
  font-weight: 400;
}
@media (width < 800px) {
  td {
    white-space: nowrap;
  }
}
tbody tr:hover {
  background: var(--field);
}
.row-actions {
  justify-content: flex-end;
  flex-wrap: nowrap;
  gap: 6px;
}
del {
  color: var(--text-secondary);
}
ins {
  color: var(--text);
  font-weight: 500;
  text-decoration: none;
}

.list > li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 54px;
  padding: 9px 20px;
  border-top: 1px solid var(--border);
}
.definitions {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 6px 16px;
  font-size: 13px;
}
.definitions dt {
  color: var(--text-secondary);
}
.definitions dd {
  overflow-wrap: anywhere;
}
