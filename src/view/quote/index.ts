export { QuoteCurrencyPage } from './ui/QuoteCurrencyPage';
export { QuotePage } from './ui/QuotePage';
