/** A phone has the app installed already. */
export const keepAppForOffline = (): void => undefined;
