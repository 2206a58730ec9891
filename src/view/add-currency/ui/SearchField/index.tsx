import { TextInput, View } from 'react-native';
import { Icon, usePalette } from '~/shared/ui';

/** Well past the longest name. */
const MAX_QUERY_LENGTH = 60;

export function SearchField({ onSearch }: { onSearch: (query: string) => void }) {
  const palette = usePalette();
  return (
    <View className="mx-4 mb-2 justify-center">
      <TextInput
        testID="search"
        role="searchbox"
        aria-label="Search by code or name"
        placeholder="Code or name"
        placeholderTextColor={palette.muted}
        selectionColor={palette['accent-ink']}
        className="min-h-13 rounded border border-outline pl-11 pr-4 font-regular text-body text-ink focus:border-accent-ink"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={onSearch}
      />
      <View pointerEvents="none" className="absolute left-4">
        <Icon name="search" size={20} tone="muted" />
      </View>
    </View>
  );
}
