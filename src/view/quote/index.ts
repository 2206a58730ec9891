export { OffersPage } from './ui/OffersPage';
export { PurposePage } from './ui/PurposePage';
export { QuoteCurrencyPage } from './ui/QuoteCurrencyPage';
export { SaleCurrencyPage } from './ui/SaleCurrencyPage';
