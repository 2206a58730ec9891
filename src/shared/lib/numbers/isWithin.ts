/** A moment in the future is never recent: the clock was set back, and its true age is unknown. */
export const isWithin = (span: number, moment: number | null, now: number) =>
  moment !== null && now >= moment && now - moment <= span;
