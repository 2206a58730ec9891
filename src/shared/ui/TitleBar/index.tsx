import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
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
  onBack?: () => void;
}

export function TitleBar({ title, note, onBack = backToConverter }: TitleBarProps) {
  const { t, isRtl } = useWords();
  const { density } = useWindowLayout();
  const isInFront = useIsFocused();
  return (
    <View className={clsx('flex-row items-center px-2', density === 'regular' ? 'py-2' : 'py-0.5')}>
      <IconButton
        testID={isInFront ? 'back' : undefined}
        icon={isRtl ? 'chevron-forward' : 'chevron-back'}
        label={t('app.back')}
        onPress={onBack}
      />
      <View className="me-11 flex-1">
        <PinnedText role="heading" size="heading" isStrong align="center">
          {title}
        </PinnedText>
        {note}
      </View>
    </View>
  );
}
