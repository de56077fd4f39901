import { DAY } from "@lira/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { OperatorError } from "../src/errors";
import { readCloses } from "../src/history/import/readCloses";

const read = (text, options = {}) =>
	Object.fromEntries(readCloses(text, "2027-01-06", options).map(({ date, close }) => [date, close]));

describe("a file gives its closes", () => {
	test.each([
		[
			"with a buy and a sell series, and empty weekends",
			"Tarih,TP DK USD A YTL,TP DK USD S YTL\n13-03-2026,43.1,43.25\n14-03-2026,,\n16-03-2026,43.4,43.5",
		],
		[
			"with several price columns and null rows",
			"Date,Open,High,Low,Close,Adj Close,Volume\n2026-03-13,43,44,42,43.250000,43.2,0\n2026-03-14,null,null,null,null,null,null\n2026-03-16,43,44,42,43.5,43.4,0",
		],
		[
			"in Turkish, newest first",
			'"Tarih","Şimdi","Açılış","Hac.","Fark %"\n"16.03.2026","43,50","43,30","","0,58%"\n"13.03.2026","43,25","43,10","","-0,10%"',
		],
		[
			"with named months and three decimals",
			'"Date","Price","Open","Change %"\n"Mar 16, 2026","43.500","43.300","0.58%"\n"Mar 13, 2026","43.250","43.100","-0.10%"',
		],
		["with Turkish months and weekdays", "Tarih\tKapanış\n13 Mart 2026 Cuma\t43,25 TL\n16 Mart 2026 Pazartesi\t₺43,50"],
		["with semicolons and decimal commas", "Tarih;Alış;Satış\r\n13.03.2026;43,10;43,25\r\n16.03.2026;43,40;43,50\r\n"],
		["with a time of day before a semicolon", "Tarih;Fiyat\n13.03.2026 00:00;43,25\n16.03.2026 00:00;43,50"],
		["with times and zones", "Date,Close\n2026-03-13 00:00:00+03:00,43.25\n2026-03-16T18:00:00.000Z,43.5"],
		[
			"with a title, empty rows, an average and notes",
			"Dolar kuru, 16.03.2026\n\nTarih;Satış\n13.03.2026;43,25\n;\n\n16.03.2026;43,5\nOrtalama;43,375\nNot: hafta sonu yok\n17.03.2026",
		],
		["with a units row", "Date,Open,Close\n,TRY,TRY\n2026-03-13,43,43.25\n2026-03-16,43,43.5"],
		[
			"with a units row that covers the date",
			"Tarih;Alış;Satış\ngg.aa.yyyy;(TL);TL/USD\n13.03.2026;43;43,25\n16.03.2026;43;43,5",
		],
		[
			"with a ticker row",
			"Price,Close,High\nTicker,USDTRY=X,USDTRY=X\nDate,,\n2026-03-13,43.25,44\n2026-03-16,43.5,44",
		],
		["with exponents", "Date,Open,Close\n2026-03-13,43,4.325E+01\n2026-03-16,43,4350e-2"],
		["without a header", "20260313,43.25\n20260316,43.5"],
		["with the date last", "Close,Date\n43.25,3/13/26\n43.5,3/16/26"],
		[
			"pasted together from two downloads",
			"Date,Close\n2026-03-13,43.25\nDate,Close\n2026-03-13,43.25\n2026-03-16,43.5",
		],
	])("%s", (_name, text) => {
		expect(read(text)).toEqual({ "2026-03-13": 43.25, "2026-03-16": 43.5 });
	});

	test("with grouped thousands, where another row shows the marks", () => {
		expect(read("Tarih;Son\n13.03.2026;4.020\n16.03.2026;4.021,30")).toEqual({
			"2026-03-13": 4020,
			"2026-03-16": 4021.3,
		});
	});

	test("however it is laid out", () => {
		const dates = [(y, m, d) => `${y}-${m}-${d}`, (y, m, d) => `${d}.${m}.${y}`, (y, m, d) => `${d}.${m}.${y} 18:00`];
		const layouts = fc.record({
			cents: fc.array(fc.integer({ min: 90_000, max: 400_000 }), { minLength: 1, maxLength: 12 }),
			firstDay: fc.integer({ min: 15_000, max: 20_000 }),
			date: fc.constantFrom(...dates),
			locale: fc.constantFrom("en-US", "tr-TR"),
			useGrouping: fc.boolean(),
			delimiter: fc.constantFrom(",", ";", "\t"),
			ending: fc.constantFrom("\n", "\r\n", "\n\n"),
			above: fc.subarray(["Gram altın", "Kaynak: banka, günlük"]),
			units: fc.boolean(),
			below: fc.subarray(["", "Not: 2 gün eksik"]),
			newestFirst: fc.boolean(),
		});
		fc.assert(
			fc.property(
				layouts,
				({ cents, firstDay, date, locale, useGrouping, delimiter, ending, above, units, below, newestFirst }) => {
					const closes = cents.map((each, at) => [
						new Date((firstDay + at) * DAY).toISOString().slice(0, 10),
						each / 100,
					]);
					const price = (value) => value.toLocaleString(locale, { minimumFractionDigits: 2, useGrouping });
					const rows = closes.map(([day, close]) => [date(...day.split("-")), price(close - 1), price(close)]);
					const lines = [
						["Tarih", "Alış", "Satış"],
						...(units ? [["", "TL", "TL"]] : []),
						...(newestFirst ? rows.reverse() : rows),
					].map((cells) => cells.map((cell) => (cell.includes(delimiter) ? `"${cell}"` : cell)).join(delimiter));
					expect(read([...above, ...lines, ...below].join(ending))).toEqual(Object.fromEntries(closes));
				},
			),
			{ seed: 1, numRuns: 200 },
		);
	});
});

describe("an ambiguous file names the option that settles it", () => {
	test.each([
		[
			"two prices",
			"Tarih,USD,EUR\n2026-03-13,43,50",
			/2 \(USD\), 3 \(EUR\).*--column/,
			{ column: "eur" },
			{ "2026-03-13": 50 },
		],
		["no header", "2026-03-13,43,50", /columns 2, 3.*--column/, { column: "2" }, { "2026-03-13": 43 }],
		[
			"an empty sell column",
			"Tarih,Alış,Satış\n2026-03-13,43,",
			/3 \(Satış\) has no prices.*--column/,
			{ column: "2" },
			{ "2026-03-13": 43 },
		],
		[
			"only a buy price",
			"Tarih,TP DK USD A YTL\n2026-03-13,43",
			/No column is a sell price.*--column/,
			{ column: "2" },
			{ "2026-03-13": 43 },
		],
		[
			"day first",
			"Date,Close\n03/04/2026,43",
			/Line 2: "03\/04\/2026".*--date-order/,
			{ dateOrder: "dmy" },
			{ "2026-04-03": 43 },
		],
		["month first", "Date,Close\n03/04/2026,43", /--date-order/, { dateOrder: "mdy" }, { "2026-03-04": 43 }],
		[
			"three decimals",
			"Date,Close\n2026-03-13,412.345",
			/Line 2.*"412.345".*--decimal/,
			{ decimal: "point" },
			{ "2026-03-13": 412.345 },
		],
		["thousands", "Date,Close\n2026-03-13,11.200", /--decimal/, { decimal: "comma" }, { "2026-03-13": 11200 }],
		[
			"marks that differ by column",
			"Date;Price;Change %\n2026-03-13;412,345;0.40%",
			/"412,345".*--decimal/,
			{ decimal: "comma" },
			{ "2026-03-13": 412.345 },
		],
		[
			"a change of unit",
			"Date,Close\n2026-03-12,110000\n2026-03-13,1105",
			/On 2026-03-13.*--from 2026-03-13/,
			{ from: "2026-03-13" },
			{ "2026-03-13": 1105 },
		],
	])("%s", (_name, text, message, options, closes) => {
		expect(() => read(text)).toThrow(message);
		expect(read(text, options)).toEqual(closes);
	});
});

describe("a file is refused, with the line and the cause", () => {
	test.each([
		["2026-03-13,#DIV/0!", 'Line 3: "#DIV/0!" is not a price'],
		["2026-03-13,-43", '"-43" is not a price'],
		["2026-03-13,0", '"0" is not a price'],
		["2026-03-13,1e999", '"1e999" is not a price'],
		["2026-03-13,43,25", "Line 3: it has more cells than the header"],
		["2026-02-30,43", 'Line 3: "2026-02-30" is not a date'],
		["yesterday,43", 'Line 3: "yesterday" is not a date'],
		[",43", 'Line 3: "" is not a date'],
		["2027-01-07,43", "2027-01-07 is in the future"],
		["2026-03-12,44", "2026-03-12 has two closes, 43 and 44"],
	])("for the row %s", (row, message) => {
		expect(() => read(`Date,Close\n2026-03-12,43\n${row}\n2026-03-16,43`)).toThrow(message);
	});

	test.each([
		["", {}, "No row has both a date and a price"],
		["Date,Close\n46094,43", {}, "with dates such as 2024-12-30"],
		["Date,Close\n13/03/2026,43\n03/16/2026,43", {}, "disagree on whether the day or the month is first"],
		["Date,Close\n2026-03-13,43", { column: "Open" }, "--column Open is none of the columns with numbers: 2 (Close)"],
		["Date,Close\n2026-03-13,43", { from: "2026-04-01" }, "no close on or after 2026-04-01"],
	])("for %j with %j", (text, options, message) => {
		expect(() => read(text, options)).toThrow(message);
	});

	test("and never with a crash, whatever its cells hold", () => {
		const cells = fc.constantFrom(
			"Date",
			"Close",
			"2026-03-13",
			"1/2/26",
			"43.25",
			"1.234",
			"1,5",
			"1.2.3",
			"1e-400",
			"",
			"-",
			"\0",
			"%",
			"TL",
		);
		fc.assert(
			fc.property(fc.array(fc.array(cells, { maxLength: 4 }), { maxLength: 5 }), (rows) => {
				try {
					return Object.values(read(rows.map((row) => row.join(";")).join("\n"))).every((close) => close > 0);
				} catch (error) {
					return error instanceof OperatorError;
				}
			}),
			{ seed: 1, numRuns: 500 },
		);
	});
});
