export { ownCurrencies } from './model/ownCurrencies';
export { CurrencyPicker } from './ui/CurrencyPicker';
