import { clsx } from 'clsx';
import type { ViewProps } from 'react-native';
import { useWords } from '~/shared/i18n';
import { Icon } from '~/shared/ui';
import { useIsPulling } from '../../model/autoRefresh';
import { useTouchPull } from '../../model/useTouchPull';

const BADGE_TRAVEL = 56;

/** RefreshControl does nothing in a browser. This one is passed the list, as children. */
export function PullToRefresh({ children }: ViewProps) {
  const { t } = useWords();
  const isPulling = useIsPulling();
  const { progress, handlers } = useTouchPull();
  const shown = isPulling ? 1 : progress;
  return (
    <div className="relative flex min-h-0 flex-1 flex-col" {...handlers}>
      {children}
      {shown > 0 && (
        <div
          role="progressbar"
          aria-label={t('refresh.underWay')}
          className="pointer-events-none absolute -top-10 self-center rounded-full border border-pressed bg-raised"
          style={{ opacity: shown, transform: `translateY(${shown * BADGE_TRAVEL}px)` }}>
          <div
            className={clsx(
              'flex size-10 items-center justify-center',
              isPulling && 'web:motion-safe:animate-spin'
            )}>
            <Icon name="sync-outline" tone={shown === 1 ? 'accent-ink' : 'muted'} />
          </div>
        </div>
      )}
    </div>
  );
}
