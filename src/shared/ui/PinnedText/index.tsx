import { FONT_SIZES, LINE_HEIGHT } from '../../consts/typography';
import { useWindowLayout } from '../../lib/windowLayout';
import { AppText, type AppTextProps } from '../AppText';

/** Text in a part that cannot scroll. It follows the system's text size as far as there is room. */
export function PinnedText({ size = 'body', ...props }: AppTextProps) {
  const fontSize = FONT_SIZES[size] * useWindowLayout().pinnedScale;
  const lineHeight = Math.round(fontSize * LINE_HEIGHT);
  return <AppText allowFontScaling={false} style={{ fontSize, lineHeight }} {...props} />;
}
