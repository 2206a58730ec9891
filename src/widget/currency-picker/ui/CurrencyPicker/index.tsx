import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isCurrencyCode, type CurrencyCode } from '~/entity/currency';
import { useWords } from '~/shared/i18n';
import { announce } from '~/shared/lib/access/screenReader';
import { AboveKeyboard, List, ListHeading, Screen, TitleBar, ToastHost } from '~/shared/ui';
import {
  browseItems,
  searchItems,
  type Item,
  type SearchResult,
  type TakenAs,
} from '../../lib/pickerItems';
import { spokenMiss } from '../../lib/spokenMiss';
import { CurrencyOption } from '../CurrencyOption';
import { NoMatch } from '../NoMatch';
import { SearchField } from '../SearchField';

interface CurrencyPickerProps {
  title: string;
  /** Those that come first. */
  own?: readonly CurrencyCode[];
  /** Those that cannot be picked. */
  taken?: readonly CurrencyCode[];
  takenAs?: TakenAs;
  /** The one that a pick would replace. */
  current?: CurrencyCode;
  /** It is a step on the way to another screen, and not a modal. */
  isStep?: boolean;
  onPick: (code: CurrencyCode) => void;
  onClose: () => void;
}

/** A whole screen on which to find one of the 60. */
export function CurrencyPicker({ title, isStep, onPick, onClose, ...codes }: CurrencyPickerProps) {
  // As they were on opening, so that the pick does not jump while the screen closes.
  const [{ own = [], taken = [], takenAs = 'taken', current }] = useState(codes);
  const { t, language } = useWords();
  const [result, setResult] = useState<SearchResult | null>(null);
  const [everyItem] = useState(() => browseItems({ own, taken }, takenAs, language));
  const listRef = useRef<FlashListRef<Item>>(null);
  const { bottom } = useSafeAreaInsets();
  // A covered picker leaves its test ids to the one in front.
  const isInFront = useIsFocused();

  // A step stays open under the next screen, and must not keep the keyboard up.
  const pick = useCallback(
    (code: CurrencyCode) => {
      Keyboard.dismiss();
      onPick(code);
    },
    [onPick]
  );

  function search(query: string) {
    const found = query.trim() === '' ? null : searchItems(query);
    const news = found && spokenMiss(found);
    // Not again for each further letter that changes nothing.
    if (news && news !== (result && spokenMiss(result))) announce(news);
    setResult(found);
    listRef.current?.scrollToTop();
  }

  function renderItem({ item }: { item: Item }) {
    if (item === 'noMatch') return <NoMatch advice={result?.advice} />;
    if (isCurrencyCode(item)) {
      const takenNote = taken.includes(item) ? t(`heading.${takenAs}`) : null;
      const marks = { takenNote, isCurrent: item === current, isInFront };
      return <CurrencyOption code={item} onPick={pick} {...marks} />;
    }
    return <ListHeading>{t(`heading.${item}`)}</ListHeading>;
  }

  return (
    <Screen isSystemSheet={process.env.EXPO_OS === 'ios' && !isStep}>
      <TitleBar title={title} onBack={onClose} />
      <SearchField testID={isInFront ? 'search' : undefined} onSearch={search} onEscape={onClose} />
      <AboveKeyboard>
        <List
          ref={listRef}
          testID="options"
          data={result?.items ?? everyItem}
          renderItem={renderItem}
          getItemType={(item) => (isCurrencyCode(item) ? 'option' : 'heading')}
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
