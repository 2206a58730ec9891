import { LocaleProvider } from 'expo-router';
import { useInsertionEffect, type PropsWithChildren } from 'react';
import { useWords } from '~/shared/i18n';
import { markDocument } from '~/shared/lib/page/markDocument';

/** Turns the system's transitions and back swipe, and a browser's page, with the app's language. */
export function AppDirection({ children }: PropsWithChildren) {
  const { language, isRtl, t } = useWords();
  // Before any list measures itself.
  useInsertionEffect(
    () => markDocument({ language, isRtl, title: t('app.title') }),
    [language, isRtl, t]
  );
  return <LocaleProvider direction={isRtl ? 'rtl' : 'ltr'}>{children}</LocaleProvider>;
}
