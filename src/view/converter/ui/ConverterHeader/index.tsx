import { router } from 'expo-router';
import { View } from 'react-native';
import { LEAST_TARGET } from '~/shared/consts/layout';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/windowLayout';
import { IconButton } from '~/shared/ui';
import { FreshnessLabel } from '~/widget/refresh';

const BUTTONS = [
  { page: 'quote', icon: 'pricetag-outline' },
  { page: 'add', icon: 'add' },
  { page: 'settings', icon: 'settings-outline' },
] as const;

/** In a window narrower than this, the margins give their room to the label. */
const ROOMY_WIDTH = 360;

export function ConverterHeader() {
  const { t } = useWords();
  const { listWidth } = useWindowLayout();
  const [paddingStart, paddingEnd] = listWidth < ROOMY_WIDTH ? [10, 0] : [16, 8];
  return (
    <View className="flex-row items-center py-0.5" style={{ paddingStart, paddingEnd }}>
      <FreshnessLabel
        width={listWidth - paddingStart - paddingEnd - BUTTONS.length * LEAST_TARGET}
      />
      {BUTTONS.map(({ page, icon }) => (
        <IconButton
          key={page}
          testID={`open-${page}`}
          icon={icon}
          label={t(`${page}.title`)}
          onPress={() => router.navigate(`/${page}`)}
        />
      ))}
    </View>
  );
}
