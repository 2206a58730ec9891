import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView } from 'react-native';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ThemeScope } from '../ThemeScope';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeScope>
      <ScrollView
        className="bg-ground"
        contentContainerClassName="grow items-center justify-center gap-4 px-6 py-16">
        <AppText role="heading" size="title" isStrong className="text-center">
          Something went wrong
        </AppText>
        <AppText tone="muted" className="text-center">
          Your list and settings are safe.
        </AppText>
        <Button testID="retry" label="Try again" onPress={retry} />
      </ScrollView>
    </ThemeScope>
  );
}
