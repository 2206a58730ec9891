import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../../i18n';
import { backToConverter } from '../../lib/navigation/backToConverter';
import { useWindowLayout } from '../../lib/layout/windowLayout';
import { IconButton } from '../IconButton';
import { PinnedText } from '../PinnedText';

interface TitleBarProps {
  title: string;
  /** A small line under the title. */
  note?: ReactNode;
  /** An icon button at the bar's end. */
  action?: ReactNode;
  onBack?: () => void;
}

export function TitleBar({ title, note, action, onBack = backToConverter }: TitleBarProps) {
  const { t, isRtl } = useWords();
  const { density } = useWindowLayout();
  return (
    <View className={clsx('flex-row items-center px-2', density === 'regular' ? 'py-2' : 'py-0.5')}>
      <IconButton
        testID="back"
        icon={isRtl ? 'chevron-forward' : 'chevron-back'}
        label={t('app.back')}
        onPress={onBack}
      />
      <View className="flex-1">
        <PinnedText role="heading" size="heading" isStrong align="center">
          {title}
        </PinnedText>
        {note}
      </View>
      <View className="w-11">{action}</View>
    </View>
  );
}
