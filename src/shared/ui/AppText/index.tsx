import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';
import type { FontSize } from '../../consts/typography';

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
  'accent-ink': 'text-accent-ink',
  'on-accent': 'text-on-accent',
  'on-accent-muted': 'text-on-accent-muted',
  'on-danger': 'text-on-danger',
  'on-inverse': 'text-on-inverse',
};

export type Tone = keyof typeof TONES;

export interface AppTextProps extends TextProps {
  size?: FontSize;
  tone?: Tone;
  isStrong?: boolean;
}

export function AppText({
  size = 'body',
  tone = 'ink',
  isStrong,
  className,
  ...props
}: AppTextProps) {
  const font = isStrong ? 'font-strong' : 'font-regular';
  return <Text className={clsx(SIZES[size], TONES[tone], font, className)} {...props} />;
}
