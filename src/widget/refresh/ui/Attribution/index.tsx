import { Link } from 'expo-router';
import { ATTRIBUTION } from '~/entity/rates';
import { AppText, Touchable } from '~/shared/ui';

/** The link that the provider's terms ask for wherever its rates show. */
export function Attribution() {
  return (
    <Link href={ATTRIBUTION.url} target="_blank" rel="noreferrer" asChild>
      <Touchable
        testID="attribution"
        className="min-h-11 max-w-full justify-center active:opacity-60">
        <AppText size="caption" tone="muted" align="center" className="underline">
          {ATTRIBUTION.text}
        </AppText>
      </Touchable>
    </Link>
  );
}
