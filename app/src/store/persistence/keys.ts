export type StoredKey =
	| "snapshot"
	| "favorites"
	| "settings"
	| "device"
	| "converter"
	| "gold"
	| "charts"
	| "whatIf"
	| "holdings"
	| "alarms"
	| "inbox"
	| "entitlement";

export const storageKeyOf = (key: StoredKey): string => `lira:${key}`;
