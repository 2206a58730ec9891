import { SECOND } from '../consts/time';

// React Native's announcement does nothing in a browser; this region in index.html speaks instead.
const region = document.getElementById('announcements');
let clearing: ReturnType<typeof setTimeout> | undefined;

export function announce(message: string) {
  // A new text node is spoken even when its words equal the last.
  region?.replaceChildren(message);
  clearTimeout(clearing);
  clearing = setTimeout(() => region?.replaceChildren(), 3 * SECOND);
}
