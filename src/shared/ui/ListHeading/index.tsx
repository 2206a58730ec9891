import { AppText } from '../AppText';

export function ListHeading({ children }: { children: string }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      size="note"
      tone="accent-ink"
      isStrong
      className="px-4 pb-1 pt-4">
      {children}
    </AppText>
  );
}
