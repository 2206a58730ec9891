import { clsx } from 'clsx';
import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import type { FontSize } from '../../consts/typography';
import { useWords } from '../../i18n';

const SIZES: Record<FontSize, string> = {
  display: 'text-display',
  largest: 'text-largest',
  large: 'text-large',
  title: 'text-title',
  heading: 'text-heading',
  body: 'text-body',
  note: 'text-note',
  caption: 'text-caption',
};

export const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  outline: 'text-outline',
  warning: 'text-warning',
  success: 'text-success',
  'accent-ink': 'text-accent-ink',
  'on-accent': 'text-on-accent',
  'on-accent-muted': 'text-on-accent-muted',
  'on-danger': 'text-on-danger',
  'on-inverse': 'text-on-inverse',
};

export type Tone = keyof typeof TONES;

// On a phone, left and right already mean start and end.
const ALIGNMENTS = {
  start: 'text-left web:rtl:text-right',
  center: 'text-center',
  end: 'text-right web:rtl:text-left',
};

export interface AppTextProps extends TextProps {
  size?: FontSize;
  tone?: Tone;
  align?: keyof typeof ALIGNMENTS;
  isStrong?: boolean;
}

export const AppText = memo(function AppText({
  size = 'body',
  tone = 'ink',
  align = 'start',
  isStrong,
  className,
  ...props
}: AppTextProps) {
  const leading = useWords(({ language }) => language === 'ar' && 'leading-arabic');
  const font = isStrong ? 'font-strong' : 'font-regular';
  return (
    <Text
      className={clsx(SIZES[size], leading, TONES[tone], ALIGNMENTS[align], font, className)}
      {...props}
    />
  );
});
