const positionOf = (cell: HTMLElement) => Number(cell.style.zIndex);

/**
 * FlashList leaves recycled cells where they were in the document, which is the order that Tab and
 * screen readers follow. Moving a cell drops its focus, so the others move around the focused one.
 */
export function keepReadingOrder(scroller: unknown) {
  if (!(scroller instanceof HTMLElement)) return;
  const cells = [...scroller.querySelectorAll<HTMLElement>('.list-cell')].sort(
    (first, second) => positionOf(first) - positionOf(second)
  );
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const pivot = focused >= 0 ? focused : Math.floor(cells.length / 2);
  if (cells.length === 0) return;

  cells.slice(0, pivot + 1).reduceRight((next, cell) => {
    if (cell.nextSibling !== next) next.before(cell);
    return cell;
  });
  cells.slice(pivot).reduce((previous, cell) => {
    if (cell.previousSibling !== previous) previous.after(cell);
    return cell;
  });
}
