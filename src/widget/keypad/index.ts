export { Keypad } from './ui/Keypad';
export { WithKeypad } from './ui/WithKeypad';
