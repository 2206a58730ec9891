import type { CurrencyCode } from './catalogue';
import cldrNames from './cldrArabicNames.json';

/** CLDR's names, but for the few with a wrong gender or word, or too long for a row. */
export const ARABIC_NAMES: Record<CurrencyCode, string> = {
  ...cldrNames,
  INR: 'روبية هندية',
  PKR: 'روبية باكستانية',
  NPR: 'روبية نيبالية',
  LBP: 'ليرة لبنانية',
  KES: 'شلن كيني',
  THB: 'بات تايلاندي',
  GEL: 'لاري جورجي',
  MVR: 'روفية مالديفية',
  AZN: 'مانات أذربيجاني',
  ETB: 'بر إثيوبي',
  BAM: 'مارك بوسني',
};
