// What the app has stored, for the phone's tests and the browser's.

/** Every test's server starts on this Wednesday morning, so that no result depends on the day of the run. */
export const START = Date.parse("2027-01-06T10:30:00+03:00");

export const INSTALL_ID = "3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b";
export const LIFETIME = { tier: "pro", plan: "lifetime", expiresAt: null, adFreeUntil: null };

const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;

export const several = (count, make) => Array.from({ length: count }, (_, at) => make(at + 1));

/** One that is far from firing. A higher number is a newer alarm. */
export const alarm = (number, fields = {}) => ({
	id: idOf(number),
	code: "USD",
	direction: "above",
	level: 50 + number,
	enabled: true,
	state: "active",
	createdAt: new Date(START + (number - 1000) * 1000).toISOString(),
	triggeredAt: null,
	...fields,
});

export const holding = (number, fields = {}) => ({
	id: idOf(number),
	kind: "gold",
	code: "GRA",
	quantity: String(number),
	unitCostTry: null,
	acquiredAt: null,
	note: null,
	...fields,
});

export const alarmsState = (items, fields = {}) => ({
	items,
	queued: Object.fromEntries(items.map(({ id }) => [id, 1])),
	summaryOn: false,
	summaryQueued: false,
	pushInterests: [],
	permission: "granted",
	shownMessages: [],
	...fields,
});
