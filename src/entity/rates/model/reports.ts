import { createStore } from 'zustand';
import { isOnScreen } from '~/shared/lib/lifecycle/appState';
import { failureKind, type RefreshFailure } from '../lib/failure';
import { FEEDBACK, mayRepeatToast, type Feedback } from '../lib/policy';
import { updateLastReturn, useLastReturn } from './lastReturn';
import { getSnapshot } from './useRates';

/** What the user is to hear of. Even a silent success is reported, as it ends a failure's toast. */
export type RefreshReport =
  { failure: RefreshFailure } | { success: 'silent' | 'spoken' | 'shown'; hasSameRates: boolean };

const latest = createStore<{ report: RefreshReport | null }>(() => ({ report: null }));

export const onRefreshReport = (listener: (report: RefreshReport) => void) =>
  latest.subscribe(({ report }) => report && listener(report));

export function reportSuccess(feedback: Feedback, hasSameRates = false) {
  const success = isOnScreen() ? FEEDBACK[feedback].success : 'silent';
  latest.setState({ report: { success, hasSameRates } });
}

export function reportFailure(feedback: Feedback, failure: RefreshFailure) {
  const now = Date.now();
  const shownAt = `${failureKind(failure)}At` as const;
  const { fetchedAt } = getSnapshot();
  const isShown = {
    silent: false,
    onceADay: mayRepeatToast(useLastReturn.getState()[shownAt], fetchedAt, now),
    shown: true,
  }[FEEDBACK[feedback].failure];
  if (!isShown) return;
  updateLastReturn({ [shownAt]: now });
  latest.setState({ report: { failure } });
}
