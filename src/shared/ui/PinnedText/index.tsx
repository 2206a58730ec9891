import { memo } from 'react';
import { FONT_SIZES, LINE_HEIGHTS } from '../../consts/typography';
import { useWords } from '../../i18n';
import { useWindowLayout } from '../../lib/layout/windowLayout';
import { AppText, type AppTextProps } from '../AppText';

interface PinnedTextProps extends AppTextProps {
  /** For a part with less room than the window allows pinned text. */
  scale?: number;
}

/** Text in a part that cannot scroll. It follows the system's text size as far as there is room. */
export const PinnedText = memo(function PinnedText({
  size = 'body',
  scale,
  ...props
}: PinnedTextProps) {
  const { pinnedScale } = useWindowLayout();
  const fontSize = FONT_SIZES[size] * (scale ?? pinnedScale);
  const lineHeight = Math.ceil(fontSize * useWords(({ language }) => LINE_HEIGHTS[language]));
  return <AppText allowFontScaling={false} style={{ fontSize, lineHeight }} {...props} />;
});
