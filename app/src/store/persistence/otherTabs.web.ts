/** Each tab takes up what another has saved, so that it never writes an older state back. */
export const watchOtherWriters = (storageKey: string, onWrite: (text: string) => void): void => {
	const takeUp = (): void => {
		const text = localStorage.getItem(storageKey);
		if (text !== null) onWrite(text);
	};
	window.addEventListener("storage", ({ key }) => key === storageKey && takeUp());
	// A page that comes back from the browser's history has missed its storage events.
	window.addEventListener("pageshow", ({ persisted }) => persisted && takeUp());
};
