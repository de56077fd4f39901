import { foldText } from "@lira/core";
import type { FeedFormat } from "../reply";
import { fieldsOf, instantOf, numberOf, parseJson } from "./values";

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

/** An object with a key for each instrument, and one time for all. Prices are numbers or Turkish strings. */
export const readKeyedJson: FeedFormat = (text) => {
	const { Update_Date: time, ...rows } = parseJson(text);
	const updatedAt = instantOf(time);
	return Object.entries(rows).map(([key, value]) => {
		const row = fieldsOf(value);
		const name = foldText(key).toUpperCase().replaceAll("-", "");
		return {
			code: CODES.get(name) ?? name,
			buy: numberOf(row.Buying, "tr"),
			sell: numberOf(row.Selling ?? row.TRY_Price, "tr") ?? NaN,
			changePct: numberOf(row.Change, "tr"),
			usdPrice: numberOf(row.USD_Price, "tr"),
			updatedAt,
		};
	});
};
