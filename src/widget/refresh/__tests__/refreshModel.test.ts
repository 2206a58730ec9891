import { act, renderHook } from '@testing-library/react-native';
import axios from 'axios';
import * as fc from 'fast-check';
import { loadSnapshot, useRates } from '~/entity/rates';
import { BAD_ANSWERS, noAnswer, success } from '~/mocks/answers';
import { snapshotAt } from '~/mocks/records';
import { STAND_IN_RATES } from '~/mocks/standInRates';
import { DAY, HOUR, MINUTE, SECOND } from '~/shared/consts/time';
import { drain, NOW, shiftClock } from '~/test-utils/clock';
import { store, stored } from '~/test-utils/disk';
import { wipeMemory } from '~/test-utils/memory';
import { resetPhone, setAppState } from '~/test-utils/phone';
import { resetProvider, standIn } from '~/test-utils/provider';
import { startAutoRefresh } from '../model/autoRefresh';
import { pull } from '../model/pull';
import { useFreshness } from '../model/useFreshness';

const SPANS = [0, 3 * SECOND, 11 * SECOND, 21 * MINUTE, HOUR + SECOND, 30 * HOUR, -2 * HOUR];
const KINDS = ['good', 'good', 'good', 'offline', 'a 429', 'a 5xx', 'a listed rate that is zero'];

const anyStep = fc.oneof(
  fc.record({ does: fc.constant('return'), span: fc.constantFrom(...SPANS) }),
  fc.record({ does: fc.constant('pull') }),
  fc.record({ does: fc.constant('answer'), kind: fc.constantFrom(...KINDS), pick: fc.nat() })
);

/** Every rate of an edition differs from every other edition's, so a mix cannot hide. */
const edition = (number) =>
  Object.fromEntries(Object.entries(STAND_IN_RATES).map(([code, rate]) => [code, rate + number]));

const ageOf = (moment) => Date.now() - moment;
const isRecent = (moment, span) => ageOf(moment) >= 0 && ageOf(moment) <= span;

/** What the rules say should happen, written without the app's code. */
function createModel() {
  const model = { snapshot: snapshotAt(NOW), requests: 0, live: null, limitedAt: -Infinity };
  const start = () => {
    if (model.live && isRecent(model.live.startedAt, 10 * SECOND)) return;
    model.live = { number: ++model.requests, startedAt: Date.now() };
  };
  return Object.assign(model, {
    pull: start,
    return() {
      if (!isRecent(model.snapshot.fetchedAt, HOUR) && !isRecent(model.limitedAt, 20 * MINUTE))
        start();
    },
    answer(number, kind) {
      if (model.live?.number !== number) return;
      if (kind === 'a 429') model.limitedAt = Date.now();
      if (kind === 'good' && isRecent(model.live.startedAt, 10 * SECOND)) {
        model.snapshot = snapshotAt(Date.now(), { rates: edition(number) });
        model.limitedAt = -Infinity;
      }
      model.live = null;
    },
    label() {
      const minutes = Math.floor(ageOf(model.snapshot.fetchedAt) / MINUTE);
      if (ageOf(model.snapshot.providerUpdatedAt * SECOND) > DAY)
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
      const answers = { ...BAD_ANSWERS, good: success(edition(request.number)), offline: noAnswer };
      Object.assign(request, { answer: answers[kind], isAnswered: true }).release();
    },
    stop: () => axios.interceptors.request.eject(watcher),
  };
}

test('random returns, pulls, clock moves and answers keep one request, whole rates and a true label', async () => {
  const holds = fc.asyncProperty(
    fc.array(anyStep, { minLength: 10, maxLength: 25 }),
    async (steps) => {
      jest.setSystemTime(NOW);
      resetPhone();
      resetProvider();
      wipeMemory();
      const model = createModel();
      store({ snapshot: model.snapshot });
      await loadSnapshot();
      const provider = holdRequests();
      const label = renderHook(useFreshness);
      const stop = startAutoRefresh();
      await act(drain);

      const perform = {
        pull() {
          void pull();
          model.pull();
        },
        return({ span }) {
          setAppState('background');
          shiftClock(span);
          setAppState('active');
          model.return();
        },
        answer({ kind, pick }) {
          const request = provider.open()[pick % provider.open().length];
          if (!request) return;
          provider.answer(request, kind);
          model.answer(request.number, kind);
        },
      };

      try {
        for (const step of steps) {
          await act(async () => {
            perform[step.does](step);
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
