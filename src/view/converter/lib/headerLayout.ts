import type { WindowLayout } from '~/shared/lib/windowLayout';
import { freshnessLabelWidth } from '~/widget/refresh';

const MARGINS = 16 + 8;
const BUTTON_WIDTH = 44;

/** The quote's button joins the other two only where the label loses nothing by it. */
export function headerLayout({ listWidth, pinnedScale }: WindowLayout) {
  const besideTwo = listWidth - MARGINS - 2 * BUTTON_WIDTH;
  const hasQuoteButton = besideTwo - BUTTON_WIDTH >= freshnessLabelWidth(pinnedScale);
  return { hasQuoteButton, labelWidth: besideTwo - (hasQuoteButton ? BUTTON_WIDTH : 0) };
}
