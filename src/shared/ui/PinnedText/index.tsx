import { FONT_SIZES, LINE_HEIGHT } from '../../consts/typography';
import { useWindowLayout } from '../../lib/windowLayout';
import { AppText, type AppTextProps } from '../AppText';

interface PinnedTextProps extends AppTextProps {
  /** For a part with less room than the window allows pinned text. */
  scale?: number;
}

/** Text in a part that cannot scroll. It follows the system's text size as far as there is room. */
export function PinnedText({ size = 'body', scale, ...props }: PinnedTextProps) {
  const { pinnedScale } = useWindowLayout();
  const fontSize = FONT_SIZES[size] * (scale ?? pinnedScale);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT);
  return <AppText allowFontScaling={false} style={{ fontSize, lineHeight }} {...props} />;
}
