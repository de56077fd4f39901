import fc from "fast-check";
import { expect, test } from "vitest";
import {
	COIN_CODES,
	csvNumber,
	dealValue,
	Exact,
	fairRangeOf,
	goldTotal,
	impliedWorkmanship,
	judgeGoldOffer,
	KARATS,
	linesFrom,
	netGrams,
	readWorkmanship,
	subtotalsOf,
	toBook,
	tradeIn,
	writeCsv,
} from "../src";
import { book, positives, quote } from "./fixtures";

const piece = (karat, grams, count = "1") => ({ kind: "jewelry", karat, grams, count });
const dealer = toBook([quote("GRA", 5942.51, 6000), quote("AYAR14", 3284.53, 4400)]);

test.each([
	["40700", "fair"],
	["42000", "fair"],
	["43400", "fair"],
	["42984.16", "match"],
	["40320", "low"],
	["39000", "low"],
	["43415", "high"],
	["4070", "unlikely"],
])("selling 12.4 g of 14 karat for %s is %s", (offer, verdict) => {
	const range = fairRangeOf(dealer, [{ lot: piece(14, "12.4") }], "buy");
	expect([range.value.round(2), range.quoted.round(2)]).toEqual(["42984.16", "40728.17"]);
	expect(judgeGoldOffer(Exact.of(offer), range)).toBe(verdict);
});

test("the value as it is shown is always a match or fair, and a missing price gives no range", () => {
	fc.assert(
		fc.property(fc.constantFrom(...KARATS), fc.integer({ min: 1, max: 99_999 }), (karat, centigrams) => {
			const range = fairRangeOf(book, [{ lot: piece(karat, String(centigrams / 100)) }], "sell");
			expect(["match", "fair"]).toContain(judgeGoldOffer(Exact.of(range.value.round(2)), range));
		}),
	);
	expect(
		fairRangeOf(book, [{ lot: piece(22, "1") }, { lot: { kind: "coin", code: "CEYREK_ESKI", count: "1" } }], "buy"),
	).toBeNull();
});

test.each([
	["935", "milyem", "78609.19"],
	["0.935", "milyem", "78609.19"],
	["20", "milyem", "78749.31"],
	["0.02", "milyem", "78749.31"],
	["1.02", "milyem", "85755.48"],
	["150", "lira", "80877.83"],
])("25.4 g of 22 karat with %s %s costs %s", (figure, unit, price) => {
	const item = { lot: piece(22, "25.4"), workmanship: readWorkmanship(figure, unit, 22, null) };
	expect(dealValue(book, item, "sell").round(2)).toBe(price);
	expect(dealValue(book, item, "buy").round(2)).toBe("76835");
});

test("milyem between 300 and the hallmark wait to be told what they mean", () => {
	const read = (figure, meaning = null) => readWorkmanship(figure, "milyem", 22, meaning)?.basis ?? null;
	expect([read("300"), read("301"), read("915"), read("916"), read("915", "whole")]).toEqual([
		"onTop",
		null,
		null,
		"whole",
		"whole",
	]);
});

test("an asking price implies its workmanship", () => {
	const { perGram, milyem, wholeMilyem } = impliedWorkmanship(book, piece(22, "25.4"), Exact.of("78749.31"));
	expect([perGram.round(2), milyem.round(1), wholeMilyem.round(1)]).toEqual(["66.2", "20", "936.7"]);
	expect(impliedWorkmanship(book, piece(22, "10"), Exact.of("30341.67"))).toBeNull();
});

test("stones come off the weight", () => {
	expect([netGrams("12.4", "0.35"), netGrams("1", "1")]).toEqual(["12.05", null]);
});

test("a trade-in sets buy prices against sell prices with workmanship, whoever pays", () => {
	const old = [{ lot: piece(14, "12.4") }];
	const bracelet = [{ lot: piece(22, "10"), workmanship: { basis: "whole", rate: "935" } }];
	const { side, difference, inKind } = tradeIn(dealer, old, bracelet, null);
	expect([side, difference.value.round(2), difference.quoted.round(2)]).toEqual(["buying", "13115.84", "15371.83"]);
	expect(["12000", "15500", "16500"].map((asked) => judgeGoldOffer(Exact.of(asked), difference, inKind))).toEqual([
		"low",
		"fair",
		"high",
	]);

	const ring = [{ lot: piece(22, "2") }];
	expect(tradeIn(dealer, old, ring, null).side).toBe("selling");
	const askedToPay = tradeIn(dealer, old, ring, "buying");
	expect(judgeGoldOffer(Exact.of(500), askedToPay.difference, askedToPay.inKind)).toBe("high");
});

test("subtotals add up to the total, with one for each item", () => {
	const count = fc.integer({ min: 1, max: 40 }).map(String);
	const lot = fc.oneof(
		fc.record({ kind: fc.constant("coin"), code: fc.constantFrom(...COIN_CODES.slice(0, 2)), count }),
		fc.record({ kind: fc.constant("cash"), code: fc.constantFrom("TRY", "USD"), count: positives(4, 2) }),
		fc.record({ kind: fc.constant("gram"), code: fc.constant("GRA"), count: positives(2, 2) }),
		fc.record({ kind: fc.constant("jewelry"), karat: fc.constantFrom(14, 22), grams: positives(2, 2), count }),
	);
	fc.assert(
		fc.property(fc.array(lot, { maxLength: 12 }), (lots) => {
			const items = subtotalsOf(lots).map((subtotal) => subtotal.lot);
			expect(items).toHaveLength(new Set(lots.map((each) => each.code ?? each.karat)).size);
			expect(goldTotal(book, items).value.buy?.round(9)).toBe(goldTotal(book, lots).value.buy?.round(9));
		}),
		{ numRuns: 100 },
	);
});

test("a giver is found by any words of the name, without case or diacritics", () => {
	const lines = ["Ayşe Işık", "İsmail amca", undefined].map((giver, id) => ({ id, giver }));
	expect(["ISIK ayse", "ismail", "", "zeynep"].map((query) => linesFrom(lines, query).map(({ id }) => id))).toEqual([
		[0],
		[1],
		[0, 1, 2],
		[],
	]);
});

test("a CSV file suits Turkish Excel, and keeps formulas as text", () => {
	expect(writeCsv([["=1+1", " @a", "-2", 'Ali "Usta"; oğlu', csvNumber("-1250.555", 2), null]])).toBe(
		`\uFEFF"'=1+1";"' @a";"'-2";"Ali ""Usta""; oğlu";-1250,56;\r\n`,
	);
});
