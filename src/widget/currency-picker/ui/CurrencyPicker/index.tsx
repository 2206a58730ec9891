import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isCurrencyCode, searchCurrencies, type CurrencyCode } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { announce } from '~/shared/lib/screenReader';
import { AboveKeyboard, AppText, List, Screen, TitleBar, ToastHost } from '~/shared/ui';
import { browseItems, type Heading } from '../../lib/browseItems';
import { CurrencyOption } from '../CurrencyOption';
import { SearchField } from '../SearchField';

function NoMatch() {
  const { t } = useWords();
  return (
    <View className="gap-1 px-6 py-8">
      <AppText isStrong align="center">
        {t('picker.noMatch')}
      </AppText>
      <AppText size="note" tone="muted" align="center">
        {t('picker.noMatchDetail')}
      </AppText>
    </View>
  );
}

type Item = Heading | CurrencyCode;

interface CurrencyPickerProps {
  title: string;
  /** Those that come first. */
  own?: readonly CurrencyCode[];
  /** Those that are on the list already, and cannot be picked. */
  taken?: readonly CurrencyCode[];
  /** The one that a pick would replace. */
  current?: CurrencyCode;
  onPick: (code: CurrencyCode) => void;
  onClose: () => void;
}

/** A whole screen on which to find one of the 60. */
export function CurrencyPicker({ title, onPick, onClose, ...codes }: CurrencyPickerProps) {
  // As they were on opening, so that the pick does not jump while the screen closes.
  const [{ own = [], taken = [], current }] = useState(codes);
  const { t, language } = useWords();
  const [matches, setMatches] = useState<Item[] | null>(null);
  const [everyItem] = useState(() => browseItems({ own, taken }, language));
  const listRef = useRef<FlashListRef<Item>>(null);
  const { bottom } = useSafeAreaInsets();

  function search(query: string) {
    const found = query.trim() === '' ? null : searchCurrencies(query);
    if (found?.length === 0 && matches?.length !== 0) announce(t('picker.noMatch'));
    setMatches(found);
    listRef.current?.scrollToTop();
  }

  const renderItem = ({ item }: { item: Item }) =>
    isCurrencyCode(item) ? (
      <CurrencyOption
        code={item}
        isTaken={taken.includes(item)}
        isCurrent={item === current}
        onPick={onPick}
      />
    ) : (
      <AppText
        role="heading"
        aria-level={2}
        size="note"
        tone="accent-ink"
        isStrong
        className="px-4 pb-1 pt-4">
        {t(`heading.${item}`)}
      </AppText>
    );

  return (
    <Screen isSystemSheet={process.env.EXPO_OS === 'ios'}>
      <TitleBar title={title} onBack={onClose} />
      <SearchField onSearch={search} onEscape={onClose} />
      <AboveKeyboard>
        <List
          ref={listRef}
          testID="options"
          data={matches ?? everyItem}
          renderItem={renderItem}
          getItemType={(item) => (isCurrencyCode(item) ? 'option' : 'heading')}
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
