import { View } from 'react-native';
import { useWords } from '../../i18n';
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
  const { t, isRtl } = useWords();
  return (
    <View className="flex-row items-center py-2 pe-13 ps-2">
      <IconButton
        testID="back"
        icon={isRtl ? 'chevron-forward' : 'chevron-back'}
        label={t('app.back')}
        onPress={onBack}
      />
      <PinnedText role="heading" size="heading" isStrong align="center" className="flex-1">
        {title}
      </PinnedText>
    </View>
  );
}
