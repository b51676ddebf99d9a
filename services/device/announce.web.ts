const KEEP_MS = 7000;

// Screen readers only follow a live region that was on the page before its text changed.
const region = document.body.appendChild(document.createElement('div'));
region.id = 'announcements';
region.setAttribute('aria-live', 'polite');
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(message: string): void {
  const line = region.appendChild(document.createElement('div'));
  line.textContent = message;
  setTimeout(() => line.remove(), KEEP_MS);
}
