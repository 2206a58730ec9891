export type { AmountField } from './model/pressKey';
export { Keypad } from './ui/Keypad';
export { WithKeypad } from './ui/WithKeypad';
