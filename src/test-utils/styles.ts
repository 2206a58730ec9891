// Stands for global.css. NativeWind leaves the core components unstyled in tests unless asked.
import 'react-native-css-interop/dist/runtime/components';
import { readFileSync } from 'node:fs';
import { StyleSheet } from 'nativewind';

StyleSheet.registerCompiled(JSON.parse(readFileSync('.build/phoneStyles.json', 'utf8')));
