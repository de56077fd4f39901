/** A phone's keys are the ones on screen. */
export const usePhysicalKeys = (_listening: boolean, _afterKey: () => void): void => undefined;
