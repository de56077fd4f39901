import type { Instrument } from "./instrument";

/** Lower case without diacritics, with i, ı, İ and I alike. */
export const foldText = (text: string): string =>
	text
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.replace(/ı/g, "i")
		.toLowerCase();

const wordsOf = (text: string): string[] =>
	foldText(text)
		.split(/[\s/-]+/)
		.filter(Boolean);

const foldedWords = new WeakMap<Instrument, string[]>();

const searchWordsOf = (instrument: Instrument): string[] => {
	const { code, nameTr, nameEn, everydayNames = "" } = instrument;
	const words = foldedWords.get(instrument) ?? wordsOf(`${code} ${nameTr} ${nameEn} ${everydayNames}`);
	foldedWords.set(instrument, words);
	return words;
};

/** Lower is better: the code itself, then the starts of words, then anywhere in the names. */
const rankOf = (instrument: Instrument, wanted: string[]): number | null => {
	const words = searchWordsOf(instrument);
	if (wanted.join("") === words[0]) return 0;
	if (wanted.every((part) => words.some((word) => word.startsWith(part)))) return 1;
	const joined = words.join("");
	return wanted.every((part) => joined.includes(part)) ? 2 : null;
};

/** The codes that match a query, best first. */
export const searchInstruments = (query: string, among: readonly Instrument[]): string[] => {
	const wanted = wordsOf(query);
	const ranks = among.map((instrument) => rankOf(instrument, wanted));
	return [0, 1, 2].flatMap((rank) => among.filter((_, at) => ranks[at] === rank).map(({ code }) => code));
};
