/** The web app is served by its own server. */
export const serverUrl = (): string | null => window.location.origin;
