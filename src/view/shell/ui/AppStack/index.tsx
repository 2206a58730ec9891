import { Stack } from 'expo-router';
import { useReduceMotion } from '~/shared/lib/access/motion';
import { usePalette } from '~/shared/ui';

// A browser would otherwise collapse the converter under them, and its list would lose its place.
const [MODAL, CARD] =
  process.env.EXPO_OS === 'web'
    ? ([{ presentation: 'transparentModal' }, { presentation: 'transparentModal' }] as const)
    : ([{ presentation: 'modal' }, { presentation: 'card' }] as const);

export function AppStack() {
  const animation = useReduceMotion() ? 'none' : 'default';
  const contentStyle = { backgroundColor: usePalette().ground };
  return (
    <Stack screenOptions={{ headerShown: false, animation, contentStyle }}>
      <Stack.Screen name="index" />
      <Stack.Screen name="add" options={MODAL} />
      <Stack.Screen name="base" options={MODAL} />
      <Stack.Screen name="settings" options={CARD} />
      <Stack.Screen name="quote/index" options={CARD} />
      <Stack.Screen name="quote/currency" options={CARD} />
      <Stack.Screen name="quote/sale" options={CARD} />
      {/* From iOS 26 a swipe anywhere goes back, which a thumb rolling on a key could start. */}
      <Stack.Screen name="quote/offers" options={{ ...CARD, fullScreenGestureEnabled: false }} />
    </Stack>
  );
}
