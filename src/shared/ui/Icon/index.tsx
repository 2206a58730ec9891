import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';
import type { IconName } from '../../consts/icons';
import { TONES, type Tone } from '../AppText';

const SIZES = {
  small: 'text-[18px]',
  medium: 'text-[20px]',
  large: 'text-[24px]',
};

interface IconProps extends Pick<TextProps, 'className' | 'testID'> {
  name: IconName;
  size?: keyof typeof SIZES;
  tone?: Tone;
}

/** An Ionicons glyph. The library's own component would load its font again, at run time. */
export function Icon({ name, size = 'large', tone = 'ink', className, testID }: IconProps) {
  return (
    <Text
      aria-hidden
      testID={testID}
      allowFontScaling={false}
      className={clsx(
        'select-none font-icons web:pointer-events-none',
        SIZES[size],
        TONES[tone],
        className
      )}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
