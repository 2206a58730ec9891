import { Stack } from 'expo-router';
import { useReduceMotion } from '~/shared/lib/reduceMotion';
import { usePalette } from '~/shared/ui';

export function AppStack() {
  const animation = useReduceMotion() ? 'none' : 'default';
  const contentStyle = { backgroundColor: usePalette().ground };
  return (
    <Stack screenOptions={{ headerShown: false, animation, contentStyle }}>
      <Stack.Screen name="index" />
      <Stack.Screen name="add" options={{ presentation: 'modal' }} />
    </Stack>
  );
}
