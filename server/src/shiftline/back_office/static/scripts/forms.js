// Behaviour that every form shares. Markup opts in with data attributes.

const editedForms = new Set();

/** Shows the page's dialog with the button's `data-confirm` text, then submits with that button. */
function confirmSubmission(button) {
  const dialog = document.querySelector('#confirmation');
  dialog.querySelector('p').textContent = button.dataset.confirm;
  dialog.querySelector('[value="confirm"]').textContent = button.textContent;
  dialog.returnValue = '';
  dialog.onclose = () => {
    if (dialog.returnValue === 'confirm') {
      button.form.requestSubmit(button);
    }
  };
  dialog.showModal();
}

document.addEventListener('click', event => {
  const button = event.target.closest('[data-confirm]');
  if (button) {
    event.preventDefault();
    if (button.form.reportValidity()) {
      confirmSubmission(button);
    }
  }
});

document.addEventListener('submit', event => {
  const form = event.target;
  if (form.method !== 'post') {
    return;
  }
  if (form.querySelector('[aria-busy]')) {
    event.preventDefault();
    return;
  }
  event.submitter?.setAttribute('aria-busy', 'true');
  editedForms.delete(form);
});

// The back button restores the page as it was left, with its button still busy.
window.addEventListener('pageshow', () => {
  for (const button of document.querySelectorAll('[aria-busy]')) {
    button.removeAttribute('aria-busy');
  }
});

function markEdited(form) {
  if (form?.matches('[data-warn-unsaved]')) {
    editedForms.add(form);
  }
}

document.addEventListener('input', ({ target }) => markEdited(target.form));

window.addEventListener('beforeunload', event => {
  if (editedForms.size > 0) {
    event.preventDefault();
  }
});

/** `data-visible-when="kind=weekly"` shows an element while that field has that value. */
function updateConditionalElements() {
  for (const element of document.querySelectorAll('[data-visible-when]')) {
    const [name, value] = element.dataset.visibleWhen.split('=');
    const form = document.querySelector(`[name="${name}"]`).form;
    element.hidden = form.elements[name].value !== value;
  }
}

document.addEventListener('change', ({ target }) => {
  updateConditionalElements();
  if (target.matches('[data-filters] select')) {
    target.form.requestSubmit();
  }
});

const SUGGESTION_DELAY_MS = 150;
let suggestionTimer;

async function loadSuggestions(input) {
  const query = new URLSearchParams({ search: input.value });
  const response = await fetch(`${input.list.dataset.url}?${query}`);
  if (response.ok && !response.redirected) {
    const employees = await response.json();
    input.list.replaceChildren(
      ...employees.map(({ account, name }) => new Option(name, account)),
    );
  }
}

for (const type of ['input', 'focusin']) {
  document.addEventListener(type, ({ target }) => {
    if (target.list?.dataset.url) {
      clearTimeout(suggestionTimer);
      suggestionTimer = setTimeout(
        loadSuggestions,
        SUGGESTION_DELAY_MS,
        target,
      );
    }
  });
}

updateConditionalElements();

// A form that failed validation holds unsaved input.
const invalidControl = document.querySelector('[aria-invalid]');
if (invalidControl) {
  invalidControl.focus();
  invalidControl.parentElement.scrollIntoView({ block: 'nearest' });
  markEdited(invalidControl.form);
}
