import Ionicons from '@expo/vector-icons/Ionicons';
import type { Palette } from '../../consts/palette';
import { usePalette } from '../ThemeScope';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
}

export function Icon({ name, size = 24, tone = 'ink' }: IconProps) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
