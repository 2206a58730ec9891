import type { PropsWithChildren } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReduceMotion } from '../../lib/motion';
import { AppText } from '../AppText';
import { ThemeScope } from '../ThemeScope';
import { Touchable } from '../Touchable';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

export function Sheet({ title, onClose, children }: SheetProps) {
  const { top, bottom } = useSafeAreaInsets();
  const animation = useReduceMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={animation}
      onRequestClose={onClose}>
      <ThemeScope>
        <View className="flex-1 items-center bg-scrim" style={{ paddingTop: top }}>
          <Touchable aria-label="Close" className="min-h-11 w-full flex-1" onPress={onClose} />
          <View
            className="w-full max-w-column shrink rounded-t-lg bg-ground"
            style={{ paddingBottom: bottom }}>
            <View className="my-2 h-1 w-10 self-center rounded-full bg-pressed" />
            <ScrollView contentContainerClassName="gap-3 p-4">
              <AppText role="heading" size="heading" isStrong className="text-center">
                {title}
              </AppText>
              {children}
            </ScrollView>
          </View>
        </View>
      </ThemeScope>
    </Modal>
  );
}
