// Inserts a field's placeholder at the cursor of the layout editor.

const editor = document.querySelector('#body');

for (const button of document.querySelectorAll('.placeholders button')) {
  button.addEventListener('click', () => {
    const { selectionStart, selectionEnd } = editor;
    editor.setRangeText(
      button.textContent,
      selectionStart,
      selectionEnd,
      'end',
    );
    editor.dispatchEvent(new Event('input', { bubbles: true }));
    editor.focus();
  });
}
