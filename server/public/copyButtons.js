// Shows the copy buttons where the browser has a clipboard. Without this script, the values can be selected.
const TOAST_DURATION_MS = 2000;

const toast = document.querySelector('[data-copied-text]');
let toastTimer;

async function copyText(text) {
  await navigator.clipboard.writeText(text);
  toast.textContent = toast.dataset.copiedText;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}

for (const button of document.querySelectorAll('[data-copy-text]')) {
  button.hidden = !navigator.clipboard;
  button.addEventListener('click', () => copyText(button.dataset.copyText));
}
