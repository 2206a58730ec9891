import { act, renderHook } from '@testing-library/react-native';
import axios from 'axios';
import * as fc from 'fast-check';
import { loadLastReturn, loadSnapshot, useRates } from '~/entity/rates';
import seed from '~/entity/rates/model/seedRates.json';
import { BAD_ANSWERS, dated, noAnswer } from '~/mocks/answers';
import { snapshotAt } from '~/mocks/records';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { DAY, HOUR, MINUTE, SECOND } from '~/shared/consts/time';
import { drain, NOW, shiftClock } from '~/test-utils/clock';
import { store, stored } from '~/test-utils/disk';
import { wipeMemory } from '~/test-utils/memory';
import { restartNetInfo } from '~/test-utils/netInfo';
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
const FIRST_DELAYS = [5 * SECOND, 30 * SECOND, 2 * MINUTE];
const FAILURES = ['offline', 'a 429', 'a 5xx', 'an HTML page'];
/** How far a good answer's date lies from the moment that it is given. */
const DATES = [0, 0, -HOUR, -40 * DAY, 365 * DAY];
/** Answers with some rates this many times their built-in ones. CHF, MXN and BRL are unlisted. */
const DRIFTS = [
  { KWD: 1.5, EGP: 10, INR: 49 },
  { KWD: 2 },
  { OMR: 0.5 },
  { EGP: 50 },
  { CHF: 50, MXN: 0.01 },
  { CHF: 50, MXN: 0.01, BRL: 100 },
];

const step = (does, fields = {}) => fc.record({ does: fc.constant(does), ...fields });

const anyAnswer = fc.constantFrom(...FAILURES, ...FAILURES, ...FAILURES, ...DATES, ...DRIFTS);

const anyStep = fc.oneof(
  { weight: 4, arbitrary: step('return', { span: fc.constantFrom(...ABSENCES) }) },
  { weight: 1, arbitrary: step('pull') },
  { weight: 2, arbitrary: step('switchNetwork') },
  { weight: 1, arbitrary: step('loseSignal') },
  { weight: 1, arbitrary: step('reportSameNetwork') },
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

/** The rates of an answer that is not one of the failures, and how far off its date is. */
function tableOf(number, kind) {
  if (typeof kind === 'number') return { offset: kind, rates: edition(number), invalid: [] };
  const drifted = Object.entries(kind).map(([code, factor]) => [code, seed.rates[code] * factor]);
  const invalid = Object.keys(kind).filter(
    (code) => Math.max(kind[code], 1 / kind[code]) >= (['KWD', 'OMR'].includes(code) ? 2 : 50)
  );
  return { offset: 0, rates: { ...edition(number), ...Object.fromEntries(drifted) }, invalid };
}

const ageOf = (moment) => Date.now() - moment;
const isRecent = (moment, span) => ageOf(moment) >= 0 && ageOf(moment) <= span;

/** What the rules say should happen, written without the app's code. */
function createModel() {
  const model = { snapshot: snapshotAt(NOW), requests: 0, live: null, untilRetry: null, said: [] };
  let [limitedAt, owed, isAgeUnknown, shownAt] = [-Infinity, null, false, {}];
  let delays = [...FIRST_DELAYS];

  const pauseLeft = () => (ageOf(limitedAt) < 0 ? 0 : 20 * MINUTE - ageOf(limitedAt));

  function start(flags) {
    model.live = { ...flags, number: null, startedAt: Date.now(), wasLeft: false };
    if (phone.isConnected) model.live.number = ++model.requests;
    else fail('no connection');
  }

  function ask({ isPull, isReturn, isTimed } = {}) {
    const { live } = model;
    const flags = { isPull: isPull || live?.isPull, isReturn: isReturn || live?.isReturn, isTimed };
    model.untilRetry = null;
    if (live && isRecent(live.startedAt, 10 * SECOND)) Object.assign(live, flags);
    else if (flags.isPull || pauseLeft() <= 0 || !phone.isConnected) start(flags);
    else owe("Couldn't update", 0, flags);
  }

  function fail(kind) {
    const { live } = model;
    if (kind === 'no connection')
      return owe('Offline', live.isTimed ? 15 * MINUTE : 5 * SECOND, live);
    if (kind === 'a 429') limitedAt = Date.now();
    owe(kind === 'offline' ? 'Offline' : "Couldn't update", delays.shift() ?? 15 * MINUTE, live);
  }

  function owe(words, delay, { isPull, isReturn }) {
    [model.live, owed] = [null, words];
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

  return Object.assign(model, {
    pull: () => ask({ isPull: true }),
    return() {
      isAgeUnknown ||= ageOf(model.snapshot.fetchedAt) < -5 * MINUTE;
      const isReturn = isAgeUnknown || !isRecent(model.snapshot.fetchedAt, HOUR);
      if (model.live) model.live.wasLeft = true;
      if (isReturn || owed || model.live) ask({ isReturn });
    },
    switchNetwork() {
      if (model.live) start(model.live);
      else if (owed) ask();
    },
    retry: () => ask({ isTimed: true }),
    answer(number, kind) {
      const { live } = model;
      if (live?.number !== number) return;
      const isInTime = isRecent(live.startedAt, 10 * SECOND);
      const isUnanswered = isInTime ? kind === 'offline' : !['a 429', 'a 5xx'].includes(kind);
      if (live.wasLeft && isUnanswered) return start(live);
      if (FAILURES.includes(kind)) return fail(kind);
      const { offset, rates, invalid } = tableOf(number, kind);
      const date = Math.floor((Date.now() + offset) / SECOND);
      const lacksListed = invalid.some((code) => ['KWD', 'OMR', 'EGP'].includes(code));
      if (invalid.length > 2 || lacksListed || !accepts(date)) return fail('refused');
      invalid.forEach((code) => delete rates[code]);
      model.snapshot = snapshotAt(Date.now(), { rates, providerUpdatedAt: date });
      delays = [...FIRST_DELAYS];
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
      const table = !FAILURES.includes(kind) && tableOf(request.number, kind);
      const answer = table ? dated(table.offset, table.rates) : (BAD_ANSWERS[kind] ?? noAnswer);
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
      restartNetInfo();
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
            // A request has timers for its timeout.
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
        reportSameNetwork: () => check(() => setConnected(phone.isConnected)),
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
