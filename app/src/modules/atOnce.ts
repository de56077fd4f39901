/** A phone's code is compiled ahead of time, so it gains nothing from an earlier render. */
export const atOnce = (update: () => void): void => update();
