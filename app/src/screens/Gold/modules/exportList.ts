import {
	type Book,
	type CsvCell,
	csvNumber,
	DEAL_ON,
	type GoldList,
	type GoldTotal,
	goldTotal,
	goldValue,
	pricedBy,
	type Side,
	SIDES,
	writeCsv,
} from "@lira/core";
import { priceNotes } from "@/components/prices/priceNotes";
import type { I18n } from "@/modules/i18n/useI18n";
import { describeLine, gramsText, listName, subtotalRows } from "./itemText";

export interface PricedList {
	list: GoldList;
	book: Book;
	side: Side;
	sample: boolean;
}

/** What a reader must know of the figures: what is left out, the time of the oldest price, and whether it is real. */
const footnotesOf = ({ list, book, sample }: PricedList, { unpriced }: GoldTotal, i18n: I18n): string[] => [
	...(unpriced.length > 0 ? [i18n.t("gold.leavesOut", { names: unpriced.map(i18n.name).join(", ") })] : []),
	...priceNotes(
		book,
		list.lines.map(({ lot }) => pricedBy(lot)),
		sample,
		i18n,
	),
];

export const listAsText = (priced: PricedList, i18n: I18n): string => {
	const { t, money } = i18n;
	const { list, book, side } = priced;
	const lots = list.lines.map(({ lot }) => lot);
	const total = goldTotal(book, lots);
	return [
		`${listName(list, i18n)} (${t(`offer.sides.${DEAL_ON[side]}`)})`,
		...list.lines.map((line) => `${describeLine(line, i18n)}: ${money(goldValue(book, line.lot, side), "TRY")}`),
		"",
		t("gold.subtotals"),
		...subtotalRows(book, lots, side, i18n).map((row) => row.join(": ")),
		"",
		...SIDES.map((each) => `${t(`gold.total.${each}`)}: ${money(total.value[each], "TRY")}`),
		`${t("gold.fineAll")}: ${gramsText(total.fineGrams, i18n)}`,
		...footnotesOf(priced, total, i18n),
	]
		.join("\n")
		.replaceAll("\u00a0", " ");
};

const COLUMNS = ["giver", "item", "quantity", "grams", "fine", "buy", "sell"] as const;

export const listAsCsv = (priced: PricedList, i18n: I18n): string => {
	const { t, name } = i18n;
	const { list, book } = priced;
	const figures = (total: GoldTotal): CsvCell[] => [
		csvNumber(total.grossGrams, 4),
		csvNumber(total.fineGrams, 4),
		...SIDES.map((side) => csvNumber(total.value[side], 2)),
	];
	const total = goldTotal(
		book,
		list.lines.map(({ lot }) => lot),
	);
	return writeCsv([
		COLUMNS.map((column) => t(`gold.columns.${column}`)),
		...list.lines.map(({ giver, lot }) => [
			giver,
			lot.kind === "jewelry" ? t("gold.jewelryOf", { karat: lot.karat }) : name(lot.code),
			csvNumber(lot.count, 8),
			...figures(goldTotal(book, [lot])),
		]),
		[],
		[t("gold.inAll"), null, null, ...figures(total)],
		...footnotesOf(priced, total, i18n).map((note) => [note]),
	]);
};
