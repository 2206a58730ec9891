import { memo } from 'react';
import { View } from 'react-native';
import { Icon, PinnedText } from '~/shared/ui';

/** What the screen needs next. It has no fill, so that nobody takes it for a button or an answer. */
export const Prompt = memo(function Prompt({ text }: { text: string }) {
  return (
    <View accessible testID="quote-result" className="min-h-9 flex-row items-center gap-2 px-1">
      <Icon name="information-circle-outline" size="small" tone="muted" />
      <PinnedText size="note" tone="muted" className="flex-1">
        {text}
      </PinnedText>
    </View>
  );
});
