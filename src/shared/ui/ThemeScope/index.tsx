import { vars } from 'nativewind';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { DEFAULT_ACCENT, paletteFor } from '../../consts/palette';
import { useWords } from '../../i18n';

export const PaletteContext = createContext(paletteFor('light', DEFAULT_ACCENT));

export const usePalette = () => use(PaletteContext);

/**
 * Gives the classes below it their colours and their direction. A Modal needs its own, as it leaves
 * the tree. The direction is a style because I18nManager's would take a restart.
 */
export function ThemeScope({ children }: PropsWithChildren) {
  const palette = usePalette();
  const direction = useWords(({ isRtl }) => (isRtl ? 'rtl' : 'ltr'));
  const style = useMemo(() => [vars(palette), { direction } as const], [palette, direction]);
  return (
    <View className="flex-1" style={style}>
      {children}
    </View>
  );
}
