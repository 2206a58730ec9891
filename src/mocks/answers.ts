import { DAY } from '../shared/consts/time';
import { STAND_IN_RATES } from './standInRates';

export interface Reply {
  status: number;
  contentType: string;
  body: string;
}

/** Makes the provider's reply for a moment on the test's clock; null is a dropped connection. */
export type Answer = (now: number) => Reply | null;

const json = (body: string, status = 200) => ({ status, contentType: 'application/json', body });

const successBody = (now: number, rates: object = {}, fields: object = {}) =>
  JSON.stringify({
    result: 'success',
    base_code: 'USD',
    time_last_update_unix: Math.floor(now / 1000),
    time_next_update_unix: Math.floor(now / 1000) + 86400,
    time_eol_unix: 0,
    rates: { ...STAND_IN_RATES, XAU: 0.0003, ...rates },
    ...fields,
  });

export const success =
  (rates?: object, fields?: object): Answer =>
  (now) =>
    json(successBody(now, rates, fields));

export const noAnswer: Answer = () => null;
export const serverError: Answer = () => json('{}', 503);
export const loginPage: Answer = () => ({
  status: 200,
  contentType: 'text/html',
  body: '<h1>Hotel Wi-Fi</h1>',
});
export const rateLimited: Answer = () => json('{}', 429);

/** A good answer whose date lies this far from the moment of asking. */
export const dated =
  (offset: number, rates?: object): Answer =>
  (now) =>
    json(successBody(now + offset, rates));

const everyRate = (change: (rate: number) => number) =>
  Object.fromEntries(Object.entries(STAND_IN_RATES).map(([code, rate]) => [code, change(rate)]));

/** Every kind of reply that must leave the old rates in place. */
export const BAD_ANSWERS: Record<string, Answer> = {
  'an error with HTTP 200': () => json('{"result":"error","error-type":"unknown-code"}'),
  'a 429': rateLimited,
  'a 5xx': serverError,
  'an HTML page': loginPage,
  'an empty body': () => json(''),
  'a cut-off body': (now) => json(successBody(now).slice(0, 400)),
  'another base': success({}, { base_code: 'EUR' }),
  'a missing date': success({}, { time_last_update_unix: undefined }),
  'a date in milliseconds': (now) => json(successBody(now, {}, { time_last_update_unix: now })),
  'a listed rate that is missing': success({ EUR: undefined }),
  'a listed rate that is zero': success({ EUR: 0 }),
  'a listed rate that is negative': success({ EUR: -0.88 }),
  'a listed rate of 1e-300': success({ EUR: 1e-300 }),
  'a euro at 999,999,999': success({ EUR: 999_999_999 }),
  'a table of ones': success(everyRate(() => 1)),
  'a table of ones but for the riyal': success({ ...everyRate(() => 1), QAR: 3.64 }),
  'an inverted table': success(everyRate((rate) => 1 / rate)),
  'three Gulf rates at 1': success({ AED: 1, SAR: 1, KWD: 1 }),
  'three Gulf rates inverted': success({ KWD: 3.2394, BHD: 2.6596, OMR: 2.6008 }),
  'a riyal at 36.4': success({ QAR: 36.4 }),
  'a dollar worth 7 dollars': success({ USD: 7 }),
  'an answer 40 days old': dated(-40 * DAY),
  'a listed rate that is text': success({ EUR: '0.88' }),
  'a listed rate that is infinite': (now) =>
    json(successBody(now, { EUR: 'huge' }).replace('"huge"', '1e999')),
};
