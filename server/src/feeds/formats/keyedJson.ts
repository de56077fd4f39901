import { foldText } from "@lira/core";
import type { Adapter } from "./adapter";
import { type Fields, fieldsOf, instantOf, numberOf } from "./values";

/** Keys, in capitals and without hyphens, that differ from our codes. */
const CODES = new Map(
	Object.entries({
		GRAMALTIN: "GRA",
		GRAMHASALTIN: "HAS",
		CEYREKALTIN: "CEYREK",
		YARIMALTIN: "YARIM",
		TAMALTIN: "TAM",
		CUMHURIYETALTINI: "CUMHURIYET",
		ATAALTIN: "ATA",
		RESATALTIN: "RESAT",
		HAMITALTIN: "HAMIT",
		IKIBUCUKALTIN: "IKIBUCUK",
		GREMSEALTIN: "GREMSE",
		BESLIALTIN: "BESLI",
		YIA: "AYAR22",
		"22AYARBILEZIK": "AYAR22",
		"18AYARALTIN": "AYAR18",
		"14AYARALTIN": "AYAR14",
		GPL: "PLATIN",
		GRAMPLATIN: "PLATIN",
		PAL: "PALADYUM",
		GRAMPALADYUM: "PALADYUM",
	}),
);

const rowsIn = (json: unknown): Fields => fieldsOf(fieldsOf(json).Rates ?? json);

const sellOf = (row: Fields): unknown => row.Selling ?? row.Satış ?? row.TRY_Price;

/** An object with a key for each instrument, and one time for all. Its fields and numbers may be Turkish. */
export const keyedJson: Adapter = {
	matches: ({ json }) => Object.values(rowsIn(json)).some((row) => sellOf(fieldsOf(row)) !== undefined),
	read: ({ json }) => {
		const { Update_Date: time, ...rows } = rowsIn(json);
		const updatedAt = instantOf(time ?? fieldsOf(fieldsOf(json).Meta_Data).Update_Date);
		return Object.entries(rows).map(([key, value]) => {
			const row = fieldsOf(value);
			const name = foldText(key).toUpperCase().replaceAll("-", "");
			return {
				code: CODES.get(name) ?? name,
				buy: numberOf(row.Buying ?? row.Alış, "tr"),
				sell: numberOf(sellOf(row), "tr") ?? NaN,
				changePct: numberOf(row.Change ?? row.Değişim, "tr"),
				usdPrice: numberOf(row.USD_Price, "tr"),
				updatedAt,
			};
		});
	},
};
