const positionOf = (cell: HTMLElement) => parseFloat(cell.style.top);

// Moving a cell takes its focus and cancels its drag, so the one last used is never moved.
let lastUsed: Node | null = null;
for (const type of ['pointerdown', 'focusin']) {
  addEventListener(type, ({ target }) => (lastUsed = target as Node), true);
}

/**
 * FlashList leaves recycled cells where they were in the document, which is the order that Tab and
 * screen readers follow. This puts them in the order shown.
 */
function sortCells(listId: string) {
  const cells = [
    ...document.querySelectorAll<HTMLElement>(`[id="${listId}"] [data-testid=cell]`),
  ].sort((first, second) => positionOf(first) - positionOf(second));
  if (cells.length === 0) return;
  const used = cells.findIndex((cell) => cell.contains(lastUsed));
  const pivot = used >= 0 ? used : Math.floor(cells.length / 2);

  cells.slice(0, pivot + 1).reduceRight((next, cell) => {
    if (cell.nextSibling !== next) next.before(cell);
    return cell;
  });
  cells.slice(pivot).reduce((previous, cell) => {
    if (cell.previousSibling !== previous) previous.after(cell);
    return cell;
  });
}

const SCROLL_REST = 100;
let resting: ReturnType<typeof setTimeout> | undefined;
let unsortedId: string | undefined;

function sortNow() {
  if (unsortedId) sortCells(unsortedId);
  unsortedId = undefined;
}

addEventListener('keydown', sortNow, true);

/** Nobody reads a list while it scrolls, so a run of changes is sorted at its start and its end. */
export function keepReadingOrder(listId: string) {
  unsortedId = listId;
  if (!resting) sortNow();
  clearTimeout(resting);
  resting = setTimeout(() => {
    resting = undefined;
    sortNow();
  }, SCROLL_REST);
}
