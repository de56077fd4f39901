import { isUnit } from "../instruments/catalog";
import { foldText } from "../instruments/search";
import type { Language } from "../language";
import { Exact } from "../numbers/exact";
import { type DecimalReading, limitProblem, readAmount } from "../numbers/read";

const MAX_MESSAGE_LENGTH = 5000;

export interface FoundAmount extends DecimalReading {
	/** The unit that is named beside it. */
	unit?: string;
}

const SIGNS: Record<string, string> = {
	"₺": "TRY",
	$: "USD",
	US$: "USD",
	"€": "EUR",
	"£": "GBP",
	"¥": "JPY",
	"₿": "BTC",
	"₽": "RUB",
	"₹": "INR",
};

/** In folded text. The longer words take Turkish endings, as in "liralık". */
const UNIT_WORDS: [RegExp, string][] = [
	[/^(tl|try|lira\w*|turk lirasi\w*)\b/, "TRY"],
	[/^(usd|(abd |amerikan |us )?doll?ar\w*)\b/, "USD"],
	[/^(eur|euro\w*|avro\w*)\b/, "EUR"],
	[/^(gbp|sterlin\w*|pounds?)\b/, "GBP"],
	[/^(chf|frank\w*)\b/, "CHF"],
	[/^(btc|bitcoin\w*)\b/, "BTC"],
	[/^(g|gr|gram\w*)\.? gumus/, "GUMUS"],
	[/^(g|gr|gram\w*)\.? (22 ayar|bilezik)/, "AYAR22"],
	[/^(g|gr|gram\w*)\b/, "GRA"],
	[/^ceyre[kg]/, "CEYREK"],
	[/^yarim\b/, "YARIM"],
	[/^tam\b/, "TAM"],
	[/^cumhuriyet/, "CUMHURIYET"],
	[/^ata\b/, "ATA"],
	[/^resat/, "RESAT"],
	[/^gremse/, "GREMSE"],
	[/^(ons|oz|ounces?)\b/, "ONS"],
];

const NUMBER = /(?:[1-9]\d{0,2}(?:[ \u00a0\u202f'’]\d{3})+(?!\d)(?:[.,]\d+)?|\d+(?:[.,]\d+)*|[.,]\d+)/.source;
const MULTIPLE = /(?: ?(?:bin|milyon|milyar|thousand|million|billion)|k)(?![a-zçğıöşü])/.source;
/** Such as "25.000", "5k" or "2 bin 500". */
const FIGURE = new RegExp(`(?:${NUMBER}${MULTIPLE} ?)+(?:\\d{1,3}(?![\\d.,]*\\d))?|${NUMBER}`, "gi");
const PART = new RegExp(`(${NUMBER})(${MULTIPLE})?`, "gi");
/** A date, a time, a percentage, a karat, an account or a phone number is no amount. */
const NOT_AMOUNTS =
	/\d{1,4}[/-]\d\d?[/-]\d{1,4}|\d\d?:\d\d(:\d\d)?|% ?\d[\d.,]*|\d[\d.,]{0,9} ?(%|ayar)|TR\d\d[\d ]+|(\+90|\b0) ?\(?5\d\d\)?[\d ]{7,10}/gi;

const codeIn = (word: string = ""): string | undefined => (isUnit(word) ? word : undefined);

const unitAfter = (text: string): string | undefined => {
	const next = text.replace(/^([.,][-–])?[ \u00a0*_]*(adet |tane )?/i, "");
	const folded = foldText(next);
	// A sign before a number belongs to that number.
	const sign = /^(US\$|[₺$€£¥₿₽₹])(?! ?\d)/.exec(next)?.[1];
	return (
		SIGNS[sign ?? ""] ?? UNIT_WORDS.find(([words]) => words.test(folded))?.[1] ?? codeIn(/^[A-Z]+\b/.exec(next)?.[0])
	);
};

const unitBefore = (text: string): string | undefined => {
	const [, word = ""] = /(?:^|[^A-Za-z\d])([A-Z]{0,2}[₺$€£¥₿₽₹]|[A-Z]{2,5})[ \u00a0]?$/.exec(text) ?? [];
	return SIGNS[word] ?? codeIn(word === "TL" ? "TRY" : word);
};

/** "2 bin 500" is the sum of its parts. Each is read by the one reader of amounts. */
const readFigure = (figure: string, language: Language): DecimalReading | null => {
	const parts = [...figure.matchAll(PART)].map(([, digits, multiple = ""]) =>
		readAmount(digits + multiple.replace(/^k$/i, "bin"), language),
	);
	const readings = parts.flatMap((part) => (part.problem ? [] : part));
	if (readings.length < parts.length) return null;
	const value = Exact.sum(readings.map((part) => Exact.of(part.value))).toString();
	if (limitProblem(value)) return null;
	return readings.length === 1 ? (readings[0] ?? null) : { value };
};

/** The amounts in a message. Where some name their unit, bare numbers are taken for something else. */
export const findAmounts = (message: string, language: Language): FoundAmount[] => {
	const text = message.slice(0, MAX_MESSAGE_LENGTH).replace(/[\u200b-\u200f\u202a-\u202e]/g, "");
	const others = [...text.matchAll(NOT_AMOUNTS)].map(({ 0: other, index }) => [index, index + other.length] as const);
	const found = [...text.matchAll(FIGURE)].flatMap(({ 0: figure, index }): FoundAmount[] => {
		const end = index + figure.trimEnd().length;
		const [before, after] = [text.slice(Math.max(0, index - 8), index), text.slice(end, end + 40)];
		const unit = unitBefore(before.replace(/\d ?[A-Z]+ ?$/, "")) ?? unitAfter(after);
		const isNegative = /(^|\s)[-−–][₺$€£]?$/.test(before);
		const isInWord = /[A-Za-z]$/.test(before) || /^[A-Za-z]/.test(after);
		const isOther = others.some(([from, to]) => index >= from && index < to);
		const reading = readFigure(figure, language);
		return !reading || isNegative || isOther || (isInWord && !unit) ? [] : [{ ...reading, ...(unit && { unit }) }];
	});
	const named = found.filter(({ unit }) => unit);
	return [...new Map((named.length > 0 ? named : found).map((each) => [`${each.value} ${each.unit}`, each])).values()];
};
