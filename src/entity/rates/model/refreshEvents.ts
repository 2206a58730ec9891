import { isOnScreen } from '~/shared/lib/lifecycle/appState';
import { failureKind } from '../lib/failure';
import { isAgeUnknown, isDue } from '../lib/freshness';
import type { ListedCodes } from '../lib/judge';
import type { Trigger } from '../lib/policy';
import { updateLastReturn, useLastReturn } from './lastReturn';
import { loadSnapshot, start, tryRefresh } from './refresh';
import { getSnapshot } from './useRates';
import { enter, requestOf, useRefresh } from './useRefresh';

const { getState } = useRefresh;
const isOwed = () => getState().phase.name !== 'idle';
const areRatesDue = () => isDue(getSnapshot(), useLastReturn.getState().futureDownload, Date.now());

/** All that can happen to a refresh from outside. Every caller's events act on the same refresh. */
export function refreshEvents(getListedCodes: () => ListedCodes) {
  function tryOnScreen(trigger: Trigger) {
    if (isOnScreen()) tryRefresh(trigger, getListedCodes);
  }

  return {
    pull: () => tryOnScreen('pull'),

    async return() {
      const [snapshot, now] = [getSnapshot(), Date.now()];
      const isAhead = snapshot.source === 'network' && isAgeUnknown(snapshot, now);
      const futureDownload = isAhead ? snapshot.fetchedAt : useLastReturn.getState().futureDownload;
      updateLastReturn({ lastForegroundCheck: now, futureDownload });
      await loadSnapshot();
      if (areRatesDue()) tryOnScreen('return');
      else if (isOwed()) tryOnScreen('retry');
    },

    leave() {
      const { phase } = getState();
      if (phase.name === 'refreshing') enter({ phase: { ...phase, wasLeft: true } });
      if (phase.name === 'waiting') enter({ phase: { name: 'parked' } });
    },

    newConnection() {
      const { phase } = getState();
      // A request may hang for good on the network that has gone.
      if (phase.name === 'refreshing' && isOnScreen()) start(phase.attempt);
      else if (isOwed()) tryOnScreen('retry');
    },

    listChange() {
      const { failure } = getState();
      if (failure?.cause !== 'missingRates') return;
      const { needed } = getListedCodes();
      if (failure.codes.some((code) => !needed.includes(code))) tryOnScreen('retry');
    },

    async backgroundTask() {
      const before = getSnapshot();
      if (areRatesDue() || isOwed()) tryRefresh('background', getListedCodes);
      const failure = await requestOf(getState().phase)?.done;
      if (failure?.cause === 'heldBack') return 'skipped';
      if (failure && failureKind(failure) === 'failedError') return 'failed';
      return getSnapshot() === before ? 'skipped' : 'updated';
    },
  };
}
