import type { Adapter } from "./adapter";
import { fieldsOf, instantOf, isFields, numberOf } from "./values";

// The dealer's own PLATIN and PALADYUM are not gram prices, so ours follow from its ounce prices.
const CODES = new Map(
	Object.entries({
		ALTIN: "HAS",
		KULCEALTIN: "GRA",
		ONS: "ONS",
		AYAR22: "AYAR22",
		AYAR18: "AYAR18",
		AYAR14: "AYAR14",
		CEYREK_YENI: "CEYREK",
		YARIM_YENI: "YARIM",
		TEK_YENI: "TAM",
		ATA_YENI: "ATA",
		ATA5_YENI: "BESLI",
		GREMESE_YENI: "GREMSE",
		CEYREK_ESKI: "CEYREK_ESKI",
		YARIM_ESKI: "YARIM_ESKI",
		TEK_ESKI: "TAM_ESKI",
		ATA_ESKI: "ATA_ESKI",
		ATA5_ESKI: "BESLI_ESKI",
		GREMESE_ESKI: "GREMSE_ESKI",
		XAGUSD: "XAG",
		XPTUSD: "XPT",
		XPDUSD: "XPD",
	}),
);

/** A gold dealer's list: rows under `data`, each with its own time. `kapanis` is the buy price's close, so it is unused. */
export const dealerJson: Adapter = {
	matches: ({ json }) => {
		const { data } = fieldsOf(json);
		return isFields(data) && Object.values(data).some((row) => "satis" in fieldsOf(row));
	},
	read: ({ json }) => {
		const { data, meta } = fieldsOf(json);
		return Object.entries(fieldsOf(data)).flatMap(([key, value]) => {
			const code = CODES.get(key) ?? /^(.+)TRY$/.exec(key)?.[1];
			if (!code) return [];
			const row = fieldsOf(value);
			return {
				code,
				buy: numberOf(row.alis, "en"),
				sell: numberOf(row.satis, "en") ?? NaN,
				updatedAt: instantOf(row.tarih) ?? instantOf(fieldsOf(meta).tarih),
			};
		});
	},
};
