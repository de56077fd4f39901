/** For a character that the font lacks, and the system draws. */
const FALLBACK_ADVANCE = 1;
/** Nunito Sans's own. An icon is one em high. */
const LINE_HEIGHT = 1.364;

/** From the font's own advances. Kerning, which only narrows text here, is left out. */
export const widthOf = (text, { fontFamily, fontSize = 14, letterSpacing = 0 }) =>
	[...text].reduce(
		(width, character) =>
			width +
			(globalThis.FONT_ADVANCES[fontFamily]?.[character.codePointAt(0)] ?? FALLBACK_ADVANCE) * fontSize +
			letterSpacing,
		0,
	);

/** The pieces that a line may break between: after a space, or after a slash or a dash that no digit follows. */
export const wordsOf = (text) => text.split(/(?<= )|(?<=\p{L}[/\-–])(?=\p{L})/u);

/** The size of a text that wraps at `room`. A word that is too long for it breaks, as it does on a phone. */
export const measureText = (text, style, room) => {
	let [lines, widest] = [0, 0];
	for (const paragraph of text.split("\n")) {
		let line = "";
		lines += 1;
		for (const word of wordsOf(paragraph)) {
			if (line !== "" && widthOf((line + word).trimEnd(), style) > room + 0.01) [line, lines] = ["", lines + 1];
			line += word;
			const width = widthOf(line.trimEnd(), style);
			if (width > room + 0.01) lines += Math.ceil(width / Math.max(room, 1)) - 1;
			widest = Math.max(widest, Math.min(width, room));
		}
	}
	return {
		width: widest,
		height:
			lines * (style.lineHeight ?? (style.fontFamily in globalThis.FONT_ADVANCES ? LINE_HEIGHT : 1) * style.fontSize),
	};
};
