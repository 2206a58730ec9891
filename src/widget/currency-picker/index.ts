export { CurrencyPicker } from './ui/CurrencyPicker';
