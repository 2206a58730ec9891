/** Runs in the page. Lists small targets, and text that is cut or lies on other text. */
export function findLayoutFaults() {
  const faults = [];
  const onScreen = (selector) =>
    [...document.querySelectorAll(`#root :is(${selector})`)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true })
    );

  for (const target of onScreen(
    'button, a, input, [role=radio], [role=switch], [data-testid^=handle-]'
  )) {
    const { width, height } = target.getBoundingClientRect();
    if (Math.min(width, height) < 44) faults.push(`small: ${target.outerHTML.slice(0, 120)}`);
  }

  const scrollerOf = (element) =>
    !element || getComputedStyle(element).overflowY === 'auto'
      ? element
      : scrollerOf(element.parentElement);

  const texts = onScreen('[dir=auto]:not([aria-hidden])')
    .filter((text) => text.clientWidth > 1 && !text.closest('[data-testid=toast]'))
    .map((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const { left, right } = range.getBoundingClientRect();
      const { top, bottom } = element.getBoundingClientRect();
      return {
        element,
        left,
        right,
        top,
        bottom,
        lines: new Set([...range.getClientRects()].map((line) => line.top)).size,
      };
    });

  texts.forEach((text, index) => {
    const { element } = text;
    const isAmount =
      /amount|unit/.test(element.dataset.testid ?? '') || element.querySelector('[data-testid]');
    const frame = (
      isAmount ? element.parentElement.parentElement : element
    ).getBoundingClientRect();
    const box = element.getBoundingClientRect();
    const isOutside =
      box.left < Math.max(frame.left, 0) - 1 || box.right > Math.min(frame.right, innerWidth) + 1;
    if (isOutside || element.scrollWidth > element.clientWidth + 1) {
      faults.push(`cut: ${element.textContent}`);
    }
    const { fontSize, lineHeight } = getComputedStyle(element);
    const isTooLow = parseFloat(lineHeight) < 1.5 * parseFloat(fontSize) - 0.1;
    if (/[ء-ي]/.test(element.textContent) && isTooLow)
      faults.push(`clipped: ${element.textContent}`);
    if (isAmount && text.lines > 1) faults.push(`wrapped: ${element.textContent}`);

    for (const other of texts.slice(index + 1)) {
      const across = Math.min(text.right, other.right) - Math.max(text.left, other.left);
      const down = Math.min(text.bottom, other.bottom) - Math.max(text.top, other.top);
      if (across > 1 && down > 1 && scrollerOf(element) === scrollerOf(other.element)) {
        faults.push(`overlap: ${element.textContent} | ${other.element.textContent}`);
      }
    }
  });
  return faults;
}
