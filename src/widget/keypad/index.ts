export { Keypad } from './ui/Keypad';
