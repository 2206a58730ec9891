import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CURRENCY_CODES, searchCurrencies, type CurrencyCode } from '~/entity/currency';
import { announce } from '~/shared/lib/screenReader';
import { AboveKeyboard, AppText, List, Screen, TitleBar, ToastHost } from '~/shared/ui';
import { CurrencyOption } from '../CurrencyOption';
import { SearchField } from '../SearchField';

const NO_MATCH = 'No currency matches';

const renderOption = ({ item }: { item: CurrencyCode }) => <CurrencyOption code={item} />;

function NoMatch() {
  return (
    <View className="gap-1 px-6 py-8">
      <AppText isStrong className="text-center">
        {NO_MATCH}
      </AppText>
      <AppText size="note" tone="muted" className="text-center">
        Try a code such as PHP, or a name such as peso.
      </AppText>
    </View>
  );
}

export function AddCurrencyPage() {
  const [matches, setMatches] = useState(CURRENCY_CODES);
  const listRef = useRef<FlashListRef<CurrencyCode>>(null);
  const { bottom } = useSafeAreaInsets();

  function search(query: string) {
    const found = searchCurrencies(query);
    if (found.length === 0 && matches.length > 0) announce(NO_MATCH);
    setMatches(found);
    listRef.current?.scrollToTop();
  }

  return (
    <Screen isSystemSheet={process.env.EXPO_OS === 'ios'}>
      <TitleBar title="Add currency" />
      <SearchField onSearch={search} />
      <AboveKeyboard>
        <List
          ref={listRef}
          testID="options"
          data={matches}
          renderItem={renderOption}
          ListEmptyComponent={NoMatch}
          contentContainerStyle={{ paddingBottom: bottom }}
          keyboardShouldPersistTaps="handled"
          // A browser counts the scroll to the top as a drag, and would drop the field's focus.
          keyboardDismissMode={process.env.EXPO_OS === 'web' ? 'none' : 'on-drag'}
        />
      </AboveKeyboard>
      <ToastHost bottomInset={bottom} />
    </Screen>
  );
}
