// Selects a rectangle of roster cells by mouse or keyboard, and fills the assignment form with it.

const SCROLL_KEY = 'rosterScroll';
const ARROW_OFFSETS = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

const grid = document.querySelector('.roster');
const form = document.querySelector('.selection-bar');
const rows = [...grid.tBodies[0].rows];
const headers = grid.tHead.rows[0].cells;
let anchorCell = null;
let selectedCells = [];

function clearSelection() {
  for (const cell of selectedCells) {
    cell.removeAttribute('aria-selected');
  }
  selectedCells = [];
  form.hidden = true;
}

function sortAscending(first, second) {
  return [Math.min(first, second), Math.max(first, second)];
}

function selectCell(cell, isExtending) {
  clearSelection();
  anchorCell = isExtending && anchorCell ? anchorCell : cell;
  const [top, bottom] = sortAscending(
    anchorCell.parentElement.sectionRowIndex,
    cell.parentElement.sectionRowIndex,
  );
  const [left, right] = sortAscending(anchorCell.cellIndex, cell.cellIndex);
  const selectedRows = rows.slice(top, bottom + 1);
  selectedCells = selectedRows.flatMap(row =>
    [...row.cells].slice(left, right + 1),
  );
  for (const selectedCell of selectedCells) {
    selectedCell.setAttribute('aria-selected', 'true');
  }

  form.elements.employee_ids.value = selectedRows
    .map(row => row.dataset.employeeId)
    .join();
  form.elements.first_date.value = headers[left].dataset.date;
  form.elements.last_date.value = headers[right].dataset.date;
  form.querySelector('output span').textContent = selectedCells.length;
  form.hidden = false;

  grid.querySelector('[tabindex]').removeAttribute('tabindex');
  cell.tabIndex = 0;
  cell.focus();
}

grid.addEventListener('mousedown', event => {
  const cell = event.target.closest('td');
  if (cell) {
    selectCell(cell, event.shiftKey);
  }
});

grid.addEventListener('mouseover', event => {
  const cell = event.target.closest('td');
  if (cell && event.buttons === 1 && selectedCells.length > 0) {
    selectCell(cell, true);
  }
});

grid.addEventListener('keydown', event => {
  const cell = event.target.closest('td');
  if (cell && event.key in ARROW_OFFSETS) {
    event.preventDefault();
    const [rowOffset, columnOffset] = ARROW_OFFSETS[event.key];
    const row = rows[cell.parentElement.sectionRowIndex + rowOffset];
    const nextCell = row?.cells[cell.cellIndex + columnOffset];
    selectCell(nextCell?.matches('td') ? nextCell : cell, event.shiftKey);
  } else if (cell && event.key === 'Enter') {
    event.preventDefault();
    if (selectedCells.length === 0) {
      selectCell(cell, false);
    }
    form.querySelector('button').focus();
  }
});

document.addEventListener('keydown', event => {
  if (event.key === 'Escape') {
    clearSelection();
  }
});
form.addEventListener('reset', clearSelection);

// Saving reloads the page, which would otherwise lose the position in the grid.
form.addEventListener('submit', () => {
  const { scrollLeft, scrollTop } = grid.parentElement;
  sessionStorage.setItem(SCROLL_KEY, JSON.stringify([scrollLeft, scrollTop]));
});
const savedPosition = JSON.parse(sessionStorage.getItem(SCROLL_KEY));
sessionStorage.removeItem(SCROLL_KEY);
if (savedPosition) {
  grid.parentElement.scrollTo(...savedPosition);
}
