import { Link } from 'expo-router';
import { ATTRIBUTION } from '~/entity/rates';
import { AppText, Touchable } from '~/shared/ui';

export function Attribution() {
  return (
    <Link href={ATTRIBUTION.url} target="_blank" rel="noreferrer" asChild>
      <Touchable
        testID="attribution"
        className="min-h-11 justify-center self-center px-4 active:opacity-60">
        <AppText size="caption" tone="muted" className="text-center underline">
          {ATTRIBUTION.text}
        </AppText>
      </Touchable>
    </Link>
  );
}
