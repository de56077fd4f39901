import { instrumentOf, UNITS } from "./catalog";
import type { Instrument } from "./instrument";
import { CATEGORY_NAMES, COUNTRIES, LIRA_RATES, OTHER_NAMES } from "./searchWords";

/** Lower case without diacritics, with i, ı, İ and I alike. */
export const foldText = (text: string): string =>
	text
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.replace(/ı/g, "i")
		.toLowerCase();

/** Words that people add, and that name nothing. */
const FILLER =
	/^(kur|kuru|kurlari|fiyat\w*|kac|ne|kadar|bugun|canli|guncel|anlik|para|parasi|price|prices|rate|rates|today|live|exchange|to|in|the|of|1)$/;
const SHORTEST_STEM = 3;
/** Plurals and possessives, in both languages. */
const ENDING = /^(s|es|(l[ae]r)?(s?[iu]n?|n[iu]n)?)$/;

const wordsOf = (text: string): string[] =>
	foldText(text)
		.replace(/['’][a-z]*/g, "")
		.replace(/ceyreg/g, "ceyrek")
		.split(/[\s/,()?=-]+/)
		.filter(Boolean);

interface SearchWords {
	/** The code, the names and everyday names. */
	own: string[];
	/** Its country and its category. */
	related: string[];
}

const folded = new WeakMap<Instrument, SearchWords>();

const searchWordsOf = (instrument: Instrument): SearchWords => {
	const { code, nameTr, nameEn, everydayNames = "", category } = instrument;
	const words = folded.get(instrument) ?? {
		own: wordsOf(`${code} ${nameTr} ${nameEn} ${everydayNames} ${OTHER_NAMES[code] ?? ""}`),
		related: wordsOf(`${COUNTRIES[code] ?? ""} ${CATEGORY_NAMES[category]}`),
	};
	folded.set(instrument, words);
	return words;
};

const isFormOf = (typed: string, word: string): boolean =>
	typed === word || (word.length >= SHORTEST_STEM && typed.startsWith(word) && ENDING.test(typed.slice(word.length)));

/** Lower is better: the code, then whole words, their starts, a country or a category, and the inside of one word. */
const rankOf = (instrument: Instrument, wanted: string[]): number => {
	const { own, related } = searchWordsOf(instrument);
	if (wanted.join("") === own[0]) return 0;
	const rankOfWord = (typed: string): number => {
		if (own.some((word) => isFormOf(typed, word))) return 1;
		if (own.some((word) => word.startsWith(typed))) return 2;
		if (related.some((word) => word.startsWith(typed) || isFormOf(typed, word))) return 3;
		return typed.length >= 4 && own.some((word) => word.includes(typed)) ? 4 : Infinity;
	};
	return Math.max(...wanted.map(rankOfWord));
};

const matching = (wanted: string[], among: readonly Instrument[]): string[] =>
	among
		.map((instrument, at) => ({ code: instrument.code, rank: rankOf(instrument, wanted), at }))
		.filter(({ rank }) => rank < Infinity)
		.sort((one, other) => one.rank - other.rank || one.at - other.at)
		.map(({ code }) => code);

const meaningfulWords = (query: string): string[] => {
	const words = wordsOf(query);
	const meant = words.filter((word) => !FILLER.test(word));
	return meant.length > 0 ? meant : words;
};

/** The two units that a query such as "eur/usd", "EURUSD" or "dolar tl" names. */
export const searchPair = (query: string): { from: string; to: string } | null => {
	const words = meaningfulWords(query);
	if (matching(words, UNITS).length > 0 && !query.includes("/")) return null;
	const [word = ""] = words;
	const splits =
		words.length === 1
			? [3, 4].map((at) => [[word.slice(0, at)], [word.slice(at)]])
			: words.slice(1).map((_, at) => [words.slice(0, at + 1), words.slice(at + 1)]);
	for (const halves of splits) {
		const [from, to] = halves.map((half) =>
			matching(half, UNITS).find((code) => rankOf(instrumentOf(code), half) <= 1),
		);
		if (from && to && from !== to) return { from, to };
	}
	return null;
};

/** The codes that match a query, best first. For a pair they are its two units. */
export const searchInstruments = (query: string, among: readonly Instrument[]): string[] => {
	const isAmong = (code: string): boolean => among.some((instrument) => instrument.code === code);
	const pair = searchPair(query);
	if (pair) return [pair.from, pair.to].filter(isAmong);
	const wanted = meaningfulWords(query);
	const found = matching(wanted, among);
	// The lira has no price of its own, so who looks for it wants the rates against it.
	const isLira = !isAmong("TRY") && wanted.length > 0 && rankOf(instrumentOf("TRY"), wanted) <= 1;
	return isLira ? [...new Set([...LIRA_RATES.filter(isAmong), ...found])] : found;
};
