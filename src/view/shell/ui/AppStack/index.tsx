import { Stack } from 'expo-router';
import { useReduceMotion } from '~/shared/lib/motion';
import { usePalette } from '~/shared/ui';

// A browser would otherwise collapse the converter under them, and its list would lose its place.
const PRESENTATIONS =
  process.env.EXPO_OS === 'web'
    ? ({ add: 'transparentModal', settings: 'transparentModal' } as const)
    : ({ add: 'modal', settings: 'card' } as const);

export function AppStack() {
  const animation = useReduceMotion() ? 'none' : 'default';
  const contentStyle = { backgroundColor: usePalette().ground };
  return (
    <Stack screenOptions={{ headerShown: false, animation, contentStyle }}>
      <Stack.Screen name="index" />
      <Stack.Screen name="add" options={{ presentation: PRESENTATIONS.add }} />
      <Stack.Screen name="settings" options={{ presentation: PRESENTATIONS.settings }} />
    </Stack>
  );
}
