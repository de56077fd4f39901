/** A phone never clears an app's data by itself. */
export const askForPersistentStorage = (): void => undefined;
