import { View } from 'react-native';
import { backToConverter } from '../../lib/backToConverter';
import { IconButton } from '../IconButton';
import { PinnedText } from '../PinnedText';

export function TitleBar({ title }: { title: string }) {
  return (
    <View className="flex-row items-center py-2 pl-2 pr-13">
      <IconButton testID="back" icon="chevron-back" label="Back" onPress={backToConverter} />
      <PinnedText role="heading" size="heading" isStrong className="flex-1 text-center">
        {title}
      </PinnedText>
    </View>
  );
}
