import { useColorScheme } from 'react-native';
import type { Scheme } from '~/shared/consts/palette';
import { usePreferences } from './usePreferences';

export function useScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return usePreferences(({ theme }) => (theme === 'system' ? system : theme));
}
