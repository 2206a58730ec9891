import { phone } from './phone';

/** Runs a test on an English phone and on an Arabic one. `say` picks the words to expect. */
export const testInBothLanguages = (name, run) =>
  test.each(['en', 'ar'])(`${name} (%s)`, (language) => {
    phone.languageTag = `${language}-QA`;
    return run((english, arabic) => (language === 'ar' ? arabic : english));
  });
