// In a narrow window, the sidebar's links are hidden until this button is expanded.

const button = document.querySelector('.menu-button');

button.addEventListener('click', () => {
  button.ariaExpanded = String(button.ariaExpanded === 'false');
});
