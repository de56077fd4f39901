/** A figure written the English way, as Turkish writes it. */
const inTurkish = (text) => text.replace(/[.,]/g, (mark) => (mark === "." ? "," : ".")).replace(/([\d.,]+)%/g, "%$1");

/** `figure` takes a figure as English writes it, and `say` picks from an English and a Turkish text. */
export const LANGUAGES = [
	{ locale: "en-US", figure: (text) => text, say: (english) => english },
	{ locale: "tr-TR", figure: inTurkish, say: (_english, turkish) => turkish },
];
