// Stands for global.css. NativeWind leaves the core components unstyled in tests unless asked.
import 'react-native-css-interop/dist/runtime/components';
import { readFileSync } from 'node:fs';
import { StyleSheet } from 'nativewind';
import { Platform } from 'react-native';

export const phoneStyles = JSON.parse(readFileSync(`.build/styles.${Platform.OS}.json`, 'utf8'));

StyleSheet.registerCompiled(phoneStyles);
