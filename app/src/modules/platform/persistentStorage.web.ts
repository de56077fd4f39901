/** A browser that is short of room clears a site's data, unless it has granted this. It is offered only over HTTPS. */
export const askForPersistentStorage = (): void => void navigator.storage?.persist().catch(() => undefined);
