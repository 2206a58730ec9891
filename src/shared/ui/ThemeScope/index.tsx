import { vars } from 'nativewind';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { DEFAULT_ACCENT, paletteFor } from '../../consts/palette';

export const PaletteContext = createContext(paletteFor('light', DEFAULT_ACCENT));

export const usePalette = () => use(PaletteContext);

/** Gives the colour classes below it their values. A Modal needs its own, as it leaves the tree. */
export function ThemeScope({ children }: PropsWithChildren) {
  const palette = usePalette();
  const variables = useMemo(() => vars(palette), [palette]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
