// Hermes 0.12 lacks `at`, which the app's Hermes has. Add nothing that a phone lacks and `core` could come to rely on.
// eslint-disable-next-line no-extend-native
Object.defineProperty(Array.prototype, "at", {
	configurable: true,
	writable: true,
	value(this: unknown[], index: number): unknown {
		return this[index < 0 ? this.length + index : index];
	},
});

// Chai announces its plugins with events, which nothing here listens to.
Object.assign(globalThis, {
	Event: class {},
	EventTarget: class {
		dispatchEvent(): boolean {
			return true;
		}
	},
});
