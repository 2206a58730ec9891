import { act, renderHook } from '@testing-library/react-native';
import axios from 'axios';
import * as fc from 'fast-check';
import { loadLastReturn, loadSnapshot, useRates } from '~/entity/rates';
import { BAD_ANSWERS, dated, noAnswer } from '~/mocks/answers';
import { snapshotAt } from '~/mocks/records';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { DAY, HOUR, MINUTE, SECOND } from '~/shared/consts/time';
import { drain, NOW, shiftClock } from '~/test-utils/clock';
import { store, stored } from '~/test-utils/disk';
import { wipeMemory } from '~/test-utils/memory';
import { phone, resetPhone, setAppState, setConnected, spoken } from '~/test-utils/phone';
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
const STAYS = [4 * SECOND, 5 * SECOND, 3 * MINUTE, 3 * MINUTE, 40 * MINUTE, 5 * HOUR];
const FAILURES = ['offline', 'a 429', 'a 5xx', 'an HTML page', 'a table of ones'];
/** How far a good answer's date lies from the moment that it is given. */
const DATES = [0, 0, -HOUR, -40 * DAY, 365 * DAY];

const step = (does, fields = {}) => fc.record({ does: fc.constant(does), ...fields });

const anyAnswer = fc.constantFrom(...FAILURES, ...FAILURES, ...DATES);

const anyStep = fc.oneof(
  { weight: 4, arbitrary: step('return', { span: fc.constantFrom(...ABSENCES) }) },
  { weight: 1, arbitrary: step('pull') },
  { weight: 2, arbitrary: step('switchNetwork') },
  { weight: 1, arbitrary: step('loseSignal') },
  { weight: 4, arbitrary: step('stay', { span: fc.constantFrom(...STAYS), kind: anyAnswer }) },
  {
    weight: 5,
    arbitrary: step('answer', {
      kind: anyAnswer,
      isLate: fc.constantFrom(false, false, false, true),
    }),
  }
);

/** Every rate of an edition differs from every other edition's, so a mix cannot hide. */
const edition = (number) => ({
  ...Object.fromEntries(
    Object.entries(STAND_IN_RATES).map(([code, rate]) => [code, rate * (1 + number / 1e4)])
  ),
  USD: 1,
});

const ageOf = (moment) => Date.now() - moment;
const isRecent = (moment, span) => ageOf(moment) >= 0 && ageOf(moment) <= span;

/** What the rules say should happen, written without the app's code. */
function createModel() {
  const model = { snapshot: snapshotAt(NOW), requests: 0, live: null, untilRetry: null, said: [] };
  let [limitedAt, retries, owed, isAgeUnknown, shownAt] = [-Infinity, 0, null, false, {}];

  const pauseLeft = () => (ageOf(limitedAt) < 0 ? 0 : 20 * MINUTE - ageOf(limitedAt));

  function start(flags) {
    model.live = { ...flags, number: null, startedAt: Date.now(), wasLeft: false };
    if (phone.isConnected) model.live.number = ++model.requests;
    else fail('offline');
  }

  function ask({ isPull, isReturn } = {}) {
    const { live } = model;
    const flags = { isPull: isPull || live?.isPull, isReturn: isReturn || live?.isReturn };
    model.untilRetry = null;
    if (live && isRecent(live.startedAt, 10 * SECOND)) Object.assign(live, flags);
    else if (flags.isPull || pauseLeft() <= 0) start(flags);
    else [model.live, model.untilRetry] = [null, pauseLeft()];
  }

  function fail(kind) {
    const { isPull, isReturn } = model.live;
    model.live = null;
    owed = kind === 'offline' ? 'Offline' : "Couldn't update";
    if (kind === 'a 429') limitedAt = Date.now();
    const delay = [5 * SECOND, 30 * SECOND, 2 * MINUTE][retries] ?? 15 * MINUTE;
    model.untilRetry = Math.max(delay, pauseLeft());
    if (!isPull && !(isReturn && isNews(shownAt[owed]))) return;
    shownAt[owed] = Date.now();
    model.said.push(owed);
  }

  function isNews(moment) {
    const { fetchedAt } = model.snapshot;
    return !isRecent(moment, DAY) || (fetchedAt > moment && ageOf(fetchedAt) >= 0);
  }

  function accepts(date) {
    const { providerUpdatedAt, fetchedAt } = model.snapshot;
    const isDateWrong = providerUpdatedAt * SECOND > Math.min(fetchedAt, Date.now());
    return date >= providerUpdatedAt || isDateWrong;
  }

  function startOver(flags) {
    retries = 0;
    ask(flags);
  }

  return Object.assign(model, {
    pull: () => startOver({ isPull: true }),
    return() {
      isAgeUnknown ||= ageOf(model.snapshot.fetchedAt) < -5 * MINUTE;
      const isReturn = isAgeUnknown || !isRecent(model.snapshot.fetchedAt, HOUR);
      if (model.live) model.live.wasLeft = true;
      if (isReturn || owed || model.live) startOver({ isReturn });
    },
    switchNetwork() {
      retries = 0;
      if (model.live) start(model.live);
      else if (owed) ask();
    },
    retry() {
      retries += 1;
      ask();
    },
    answer(number, kind) {
      const { live } = model;
      if (live?.number !== number) return;
      const isGood = typeof kind === 'number';
      const isInTime = isRecent(live.startedAt, 10 * SECOND);
      const isUnanswered = isInTime ? kind === 'offline' : !['a 429', 'a 5xx'].includes(kind);
      const date = Math.floor((Date.now() + kind) / SECOND);
      if (live.wasLeft && isUnanswered) {
        retries = 0;
        return start(live);
      }
      if (!isGood || !accepts(date)) return fail(kind);
      model.snapshot = snapshotAt(Date.now(), { rates: edition(number), providerUpdatedAt: date });
      [model.live, limitedAt, owed, isAgeUnknown] = [null, -Infinity, null, false];
      model.said.push('Rates updated');
    },
    label() {
      const { fetchedAt, providerUpdatedAt } = model.snapshot;
      const minutes = Math.floor(ageOf(fetchedAt) / MINUTE);
      if (isAgeUnknown || ageOf(Math.min(providerUpdatedAt * SECOND, fetchedAt)) > DAY)
        return { headline: 'Rates may be out of date' };
      const age = minutes < 60 ? `${minutes} minute` : `${Math.floor(minutes / 60)} hour`;
      const headline = expect.stringMatching(`^Updated ${minutes < 1 ? 'just now' : age}`);
      return { headline, detail: owed };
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

test('days of random returns, pulls, stays, networks and answers make the requests, rates and words that the rules give', async () => {
  const holds = fc.asyncProperty(
    fc.array(anyStep, { minLength: 25, maxLength: 40 }),
    async (steps) => {
      jest.clearAllTimers();
      jest.clearAllMocks();
      jest.setSystemTime(NOW);
      resetPhone();
      resetProvider();
      wipeMemory();
      const model = createModel();
      store({ snapshot: model.snapshot });
      await Promise.all([loadSnapshot(), loadLastReturn()]);
      const provider = holdRequests();
      const label = renderHook(useFreshnessWords);
      const stop = startAutoRefresh();
      await act(drain);

      async function check(action) {
        await act(async () => {
          action();
          await drain();
        });
        expect(provider.requests).toHaveLength(model.requests);
        expect(provider.open().filter(({ signal }) => !signal.aborted)).toHaveLength(
          model.live ? 1 : 0
        );
        expect(useRates.getState().snapshot).toEqual(model.snapshot);
        expect(stored('snapshot')).toEqual(model.snapshot);
        expect(label.result.current).toMatchObject(model.label());
        expect(spoken()).toEqual(model.said.map((words) => expect.stringMatching(`^${words}`)));
      }

      const perform = {
        pull: () =>
          check(() => {
            pull();
            model.pull();
          }),
        return: ({ span }) =>
          check(() => {
            setAppState('background');
            // A request has a timer for its timeout, in Node alone.
            if (!model.live) expect(jest.getTimerCount()).toBe(0);
            shiftClock(span);
            setAppState('active');
            model.return();
          }),
        switchNetwork: () =>
          check(() => {
            setConnected(false);
            setConnected(true);
            model.switchNetwork();
          }),
        loseSignal: () => check(() => setConnected(false)),
        answer: ({ kind, isLate }) =>
          check(() => {
            const request = provider.open().at(isLate ? 0 : -1);
            if (!request) return;
            provider.answer(request, kind);
            model.answer(request.number, kind);
          }),
        /** Every try of a stay gets the same answer, at once. Timeouts have tests of their own. */
        async stay({ span, kind }) {
          for (let left = span; left > 0;) {
            while (model.live) await perform.answer({ kind });
            const stayed = Math.min(left, model.untilRetry ?? left);
            left -= stayed;
            await check(() => jest.advanceTimersByTime(stayed - 1));
            await check(() => {
              jest.advanceTimersByTime(1);
              if (model.untilRetry !== null && (model.untilRetry -= stayed) === 0) model.retry();
            });
          }
        },
      };

      try {
        for (const each of steps) await perform[each.does](each);
      } finally {
        stop();
        label.unmount();
        provider.open().forEach((request) => provider.answer(request, 'offline'));
        await drain();
        provider.stop();
      }
    }
  );
  await fc.assert(holds, { numRuns: 40 });
});
