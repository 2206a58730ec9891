export type Side = 'pay' | 'get';

const AT_A_COUNTER = {
  place: 'counter',
  /** Where Next leads from the user's own amount. */
  priceField: 'rate',
  hasFee: true,
  hasRivals: true,
  /** The side of which the loss is a percentage. */
  percentOf: 'pay',
  /** The answer says how to pay, in place of that percentage. */
  givesAdvice: false,
} as const;

const AT_A_TERMINAL = {
  place: 'terminal',
  priceField: 'theirAmount',
  hasFee: false,
  hasRivals: false,
  // A card's own margin is a share of the bill too.
  percentOf: 'get',
  givesAdvice: true,
} as const;

/**
 * What each purpose has: the side of the user's own amount, the side of theirs, and the side whose
 * currency is picked first. Where that is the one got, the home currency is paid.
 */
export const PURPOSES = {
  send: { ownSide: 'pay', theirSide: 'get', pickedSide: 'get', ...AT_A_COUNTER },
  exact: { ownSide: 'get', theirSide: 'pay', pickedSide: 'get', ...AT_A_COUNTER },
  sell: { ownSide: 'pay', theirSide: 'get', pickedSide: 'pay', ...AT_A_COUNTER },
  card: { ownSide: 'get', theirSide: 'pay', pickedSide: 'get', ...AT_A_TERMINAL },
} as const;

export type Purpose = keyof typeof PURPOSES;

export const isPurpose = (name: unknown): name is Purpose =>
  Object.keys(PURPOSES).includes(String(name));
