import type { markDocument as markOnPhone } from './markDocument';

export const markDocument: typeof markOnPhone = ({ language, isRtl, title }) => {
  Object.assign(document.documentElement, { lang: language, dir: isRtl ? 'rtl' : 'ltr' });
  document.title = title;
  return undefined;
};
