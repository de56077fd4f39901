import type { Key } from "@lira/core";

/** A phone's keys are the ones on screen. */
export const usePhysicalKeys = (_listening: boolean, _press: (key: Key) => void): void => undefined;
