import { View } from 'react-native';
import { backToConverter } from '../../lib/backToConverter';
import { IconButton } from '../IconButton';
import { PinnedText } from '../PinnedText';

export function TitleBar({
  title,
  onBack = backToConverter,
}: {
  title: string;
  onBack?: () => void;
}) {
  return (
    <View className="flex-row items-center py-2 pe-13 ps-2">
      <IconButton testID="back" icon="chevron-back" label="Back" onPress={onBack} />
      <PinnedText role="heading" size="heading" isStrong className="flex-1 text-center">
        {title}
      </PinnedText>
    </View>
  );
}
