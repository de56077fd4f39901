/** Browsers offer service workers only over HTTPS and on localhost. Without one, the app works but can't reopen offline. */
export const keepAppForOffline = (): void => {
	if (!__DEV__) navigator.serviceWorker?.register("/sw.js").catch(() => undefined);
};
