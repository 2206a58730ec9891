import { clsx } from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useConverter } from '~/entity/converter';
import { LEAST_TARGET } from '~/shared/consts/layout';
import { useWords } from '~/shared/i18n';
import { useWindowLayout } from '~/shared/lib/layout/windowLayout';
import { IconButton } from '~/shared/ui';
import { FreshnessLabel } from '~/widget/refresh';
import { stripPlace } from '../../lib/stripPlace';
import { SumStrip } from '../SumStrip';

const BUTTONS = [
  { page: 'quote', icon: 'pricetag-outline' },
  { page: 'add', icon: 'add' },
  { page: 'settings', icon: 'settings-outline' },
] as const;

/** In a window narrower than this, the margins give their room to the label. */
const ROOMY_WIDTH = 360;

const MARGINS = {
  roomy: { className: 'pe-2 ps-4', width: 24 },
  narrow: { className: 'ps-2.5', width: 10 },
};

export function ConverterHeader() {
  const { t } = useWords();
  const layout = useWindowLayout();
  const { listWidth, density } = layout;
  const hasStrip = useConverter(({ sum }) => sum !== null && stripPlace(layout) === 'header');
  const margins = MARGINS[listWidth < ROOMY_WIDTH ? 'narrow' : 'roomy'];
  return (
    <View
      className={clsx(
        'flex-row items-center',
        density === 'tight' ? 'h-11' : 'py-0.5',
        margins.className
      )}>
      {hasStrip ? (
        <View className="flex-1">
          <SumStrip />
        </View>
      ) : (
        <FreshnessLabel width={listWidth - margins.width - BUTTONS.length * LEAST_TARGET} />
      )}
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
