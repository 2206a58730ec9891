export { AddCurrencyPage } from './ui/AddCurrencyPage';
