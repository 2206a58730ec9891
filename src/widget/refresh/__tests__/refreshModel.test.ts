import { act, renderHook } from '@testing-library/react-native';
import axios from 'axios';
import * as fc from 'fast-check';
import { loadSnapshot, useRates } from '~/entity/rates';
import { BAD_ANSWERS, dated, noAnswer } from '~/mocks/answers';
import { snapshotAt } from '~/mocks/records';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { DAY, HOUR, MINUTE, SECOND } from '~/shared/consts/time';
import { drain, NOW, shiftClock } from '~/test-utils/clock';
import { store, stored } from '~/test-utils/disk';
import { wipeMemory } from '~/test-utils/memory';
import { resetPhone, setAppState, setConnected } from '~/test-utils/phone';
import { resetProvider, standIn } from '~/test-utils/provider';
import { pull, startAutoRefresh } from '../model/autoRefresh';
import { useFreshnessWords } from '../model/useFreshness';

const ABSENCES = [
  0,
  3 * SECOND,
  11 * SECOND,
  21 * MINUTE,
  2 * HOUR,
  2 * HOUR,
  30 * HOUR,
  -2 * HOUR,
];
const FAILURES = ['offline', 'a 429', 'a 5xx', 'a 5xx', 'a listed rate that is zero'];
/** How far a good answer's date lies from the moment that it is given. */
const DATES = [0, 0, -HOUR, -40 * DAY, 365 * DAY];

const step = (does, fields = {}) => fc.record({ does: fc.constant(does), ...fields });

const anyStep = fc.oneof(
  { weight: 3, arbitrary: step('return', { span: fc.constantFrom(...ABSENCES) }) },
  { weight: 1, arbitrary: step('pull') },
  { weight: 1, arbitrary: step('switchNetwork') },
  {
    weight: 4,
    arbitrary: step('stay', {
      span: fc.constantFrom(4 * SECOND, 5 * SECOND, 30 * SECOND, 2 * MINUTE),
    }),
  },
  {
    weight: 6,
    arbitrary: step('answer', {
      kind: fc.constantFrom(...FAILURES, ...FAILURES, ...DATES),
      isLate: fc.constantFrom(false, false, false, true),
    }),
  }
);

/** Every rate of an edition differs from every other edition's, so a mix cannot hide. */
const edition = (number) => ({
  ...Object.fromEntries(
    Object.entries(STAND_IN_RATES).map(([code, rate]) => [code, rate + number])
  ),
  USD: 1,
});

const ageOf = (moment) => Date.now() - moment;
const isRecent = (moment, span) => ageOf(moment) >= 0 && ageOf(moment) <= span;

/** What the rules say should happen, written without the app's code. */
function createModel() {
  const model = { snapshot: snapshotAt(NOW), requests: 0, live: null, untilRetry: null };
  let [limitedAt, retries, hasFailed, isAgeUnknown] = [-Infinity, 0, false, false];

  const isDue = () =>
    (isAgeUnknown || !isRecent(model.snapshot.fetchedAt, HOUR)) &&
    !isRecent(limitedAt, 20 * MINUTE);

  function start(isPull) {
    if (!isPull && !isDue()) return;
    model.untilRetry = null;
    if (model.live && isRecent(model.live.startedAt, 10 * SECOND)) model.live.isPull ||= isPull;
    else model.live = { number: ++model.requests, startedAt: Date.now(), isPull };
  }

  function startOver(isPull) {
    retries = 0;
    start(isPull);
  }

  function accepts(date) {
    const { providerUpdatedAt, fetchedAt } = model.snapshot;
    return date >= providerUpdatedAt || providerUpdatedAt * SECOND > fetchedAt;
  }

  return Object.assign(model, {
    pull: () => startOver(true),
    return() {
      model.untilRetry = null;
      isAgeUnknown ||= ageOf(model.snapshot.fetchedAt) < -5 * MINUTE;
      if (model.live) model.live.wasLeft = true;
      startOver(model.live?.isPull ?? false);
    },
    switchNetwork() {
      const { live } = model;
      model.live = null;
      if (live || hasFailed) startOver(live?.isPull ?? false);
    },
    stay(span) {
      if (model.untilRetry === null || (model.untilRetry -= span) > 0) return;
      [model.untilRetry, retries] = [null, retries + 1];
      start(false);
    },
    answer(number, kind) {
      const { live } = model;
      if (live?.number !== number) return;
      model.live = null;
      const isGood = typeof kind === 'number';
      const isInTime = isRecent(live.startedAt, 10 * SECOND);
      const date = Math.floor((Date.now() + kind) / SECOND);
      hasFailed = !(isGood && isInTime && accepts(date));
      if (!hasFailed) {
        model.snapshot = snapshotAt(Date.now(), {
          rates: edition(number),
          providerUpdatedAt: date,
        });
        [limitedAt, isAgeUnknown] = [-Infinity, false];
        return;
      }
      if (kind === 'a 429') limitedAt = Date.now();
      if (live.wasLeft && (kind === 'offline' || (isGood && !isInTime))) start(live.isPull);
      else if (isDue()) model.untilRetry = [5 * SECOND, 30 * SECOND, 2 * MINUTE][retries] ?? null;
    },
    label() {
      const { fetchedAt, providerUpdatedAt } = model.snapshot;
      const minutes = Math.floor(ageOf(fetchedAt) / MINUTE);
      if (isAgeUnknown || ageOf(Math.min(providerUpdatedAt * SECOND, fetchedAt)) > DAY)
        return /^Rates may be out of date$/;
      if (minutes < 1) return /^Updated just now$/;
      return new RegExp(
        minutes < 60 ? `^Updated ${minutes} minute` : `^Updated ${Math.floor(minutes / 60)} hour`
      );
    },
  });
}

/** Holds every request until a step answers it, and notes which ones the app still waits for. */
function holdRequests() {
  const requests = [];
  const watcher = axios.interceptors.request.use((config) => {
    const request = { number: requests.length + 1, signal: config.signal, isAnswered: false };
    standIn.answerWith((now) => request.answer(now));
    requests.push(Object.assign(request, { release: standIn.holdNext() }));
    return config;
  });
  return {
    requests,
    open: () => requests.filter(({ isAnswered }) => !isAnswered),
    answer(request, kind) {
      const answer =
        { ...BAD_ANSWERS, offline: noAnswer }[kind] ?? dated(kind, edition(request.number));
      Object.assign(request, { answer, isAnswered: true }).release();
    },
    stop: () => axios.interceptors.request.eject(watcher),
  };
}

test('random returns, pulls, waits, networks and dated answers make the requests, rates and label that the rules give', async () => {
  const holds = fc.asyncProperty(
    fc.array(anyStep, { minLength: 25, maxLength: 40 }),
    async (steps) => {
      jest.clearAllTimers();
      jest.setSystemTime(NOW);
      resetPhone();
      resetProvider();
      wipeMemory();
      const model = createModel();
      store({ snapshot: model.snapshot });
      await loadSnapshot();
      const provider = holdRequests();
      const label = renderHook(useFreshnessWords);
      const stop = startAutoRefresh();
      await act(drain);

      const perform = {
        pull() {
          pull();
          model.pull();
        },
        return({ span }) {
          setAppState('background');
          shiftClock(span);
          setAppState('active');
          model.return();
        },
        switchNetwork() {
          setConnected(false);
          setConnected(true);
          model.switchNetwork();
        },
        stay({ span }) {
          // Timeouts have tests of their own. A stay ends when a retry falls due.
          if (model.live) return;
          const stayed = Math.min(span, model.untilRetry ?? span);
          jest.advanceTimersByTime(stayed);
          model.stay(stayed);
        },
        answer({ kind, isLate }) {
          const request = provider.open().at(isLate ? 0 : -1);
          if (!request) return;
          provider.answer(request, kind);
          model.answer(request.number, kind);
        },
      };

      try {
        for (const each of steps) {
          await act(async () => {
            perform[each.does](each);
            await drain();
          });
          expect(provider.requests).toHaveLength(model.requests);
          expect(
            provider.open().filter(({ signal }) => !signal.aborted).length
          ).toBeLessThanOrEqual(1);
          expect(useRates.getState().snapshot).toEqual(model.snapshot);
          expect(stored('snapshot')).toEqual(model.snapshot);
          expect(label.result.current.headline).toMatch(model.label());
        }
      } finally {
        stop();
        label.unmount();
        provider.open().forEach((request) => provider.answer(request, 'offline'));
        await drain();
        provider.stop();
      }
    }
  );
  await fc.assert(holds, { numRuns: 60 });
});
