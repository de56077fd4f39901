import type { Adapter } from "./adapter";
import { instantOf, isCurrency, numberOf, rowsOf } from "./values";

// The first key that a board has is taken: retail (with a P on one board), and wholesale only for want of it.
// Labels are no guide, since the row for a quarter coin's workmanship has the coin's label.
const KEYS: Record<string, string[]> = {
	GRA: ["PGA", "GA", "GAT"],
	HAS: ["HH", "HH_T"],
	CEYREK: ["PC", "C"],
	YARIM: ["PY", "Y"],
	TAM: ["PT", "T"],
	ATA: ["PA", "A", "A_T"],
	RESAT: ["PR", "R"],
	HAMIT: ["PH", "H"],
	GREMSE: ["PG", "G"],
	BESLI: ["PA5", "A5"],
	CEYREK_ESKI: ["EC"],
	YARIM_ESKI: ["EY"],
	TAM_ESKI: ["ET"],
	ATA_ESKI: ["EA"],
	GREMSE_ESKI: ["EG"],
	AYAR22: ["PB", "B"],
	AYAR18: ["P18", "18"],
	AYAR14: ["P14", "14"],
	GUMUS: ["AG", "AG_T"],
	ONS: ["XAUUSD"],
};

/** A dealer's list of rows, each with a `Kod`, prices as Turkish strings and its own time. */
export const rowJson: Adapter = {
	matches: ({ json }) => rowsOf(json).some((row) => "Kod" in row && "Satis" in row),
	read: ({ json }) => {
		const rows = new Map(rowsOf(json).map((row) => [String(row.Kod).trim(), row]));
		const currencies = [...rows.keys()].filter(isCurrency).map((code): [string, string[]] => [code, [code]]);
		return [...currencies, ...Object.entries(KEYS)].flatMap(([code, keys]) => {
			const row = keys.map((key) => rows.get(key)).find(Boolean);
			if (!row) return [];
			return {
				code,
				buy: numberOf(row.Alis, "tr"),
				sell: numberOf(row.Satis, "tr") ?? NaN,
				updatedAt: instantOf(row.GuncellenmeZamani),
			};
		});
	},
};
