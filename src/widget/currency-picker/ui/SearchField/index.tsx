import { clsx } from 'clsx';
import { TextInput, View } from 'react-native';
import { useScheme } from '~/entity/preferences';
import { useWords } from '~/shared/i18n';
import { isTouchScreen } from '~/shared/lib/page/isTouchScreen';
import { Icon, usePalette } from '~/shared/ui';

/** Well past the longest name. */
const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  testID?: string;
  onSearch: (query: string) => void;
  onEscape: () => void;
}

export function SearchField({ testID, onSearch, onEscape }: SearchFieldProps) {
  const { t, isRtl } = useWords();
  const palette = usePalette();
  const scheme = useScheme();
  return (
    <View className="mx-4 mb-2 justify-center">
      <TextInput
        testID={testID}
        role="searchbox"
        aria-label={t('picker.search')}
        placeholder={t('picker.placeholder')}
        placeholderTextColor={palette.muted}
        selectionColor={palette['accent-ink']}
        // Unlike a text's, a field's left and right are never mirrored.
        className={clsx(
          'min-h-13 rounded border border-outline pe-4 ps-11 font-regular text-body leading-arabic text-ink focus:border-accent-ink web:!text-ink',
          isRtl ? 'text-right' : 'text-left'
        )}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        keyboardAppearance={scheme}
        // A touch screen's keyboard would cover the list before it was asked for.
        autoFocus={!isTouchScreen()}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onEscape()}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={onSearch}
      />
      <View pointerEvents="none" className="absolute start-4">
        <Icon name="search" size="medium" tone="muted" />
      </View>
    </View>
  );
}
