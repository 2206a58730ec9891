export { SIGNS } from './lib/signs';
export { Keypad } from './ui/Keypad';
export { KeypadScreen } from './ui/KeypadScreen';
