/** What the touch on a row has turned into. A touch does one thing only. */
export type TouchUse = 'tap' | 'copy' | 'travel';
