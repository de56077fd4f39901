import { COINS, type Instrument } from "@lira/core";
import { METAL_SHADES } from "@/theme/colors";

type Shades = (typeof METAL_SHADES)["gold"];

const bar = ({ face, shine, edge }: Shades): string =>
	`<g stroke="${edge}" stroke-linejoin="round"><path d="M11 10h10l2 4H9z" fill="${shine}"/><path d="M9 14h14l3 8H6z" fill="${face}"/></g>`;

const STAR = "M16 11.6l1.3 2.9 3.1.3-2.4 2.1.7 3.1-2.7-1.6-2.7 1.6.7-3.1-2.4-2.1 3.1-.3z";
const CRESCENT = "M19.5 12.4a5 5 0 1 0 0 7.2a4 4 0 1 1 0-7.2z";

/** What a coin's face shows. A quarter, a half and a full one show their share. */
const EMBLEMS: Record<string, string> = {
	CEYREK: "M16 16V8.5a7.5 7.5 0 0 1 7.5 7.5z",
	YARIM: "M16 8.5a7.5 7.5 0 0 1 0 15z",
	TAM: "M16 8.5a7.5 7.5 0 0 1 0 15a7.5 7.5 0 0 1 0-15z",
	RESAT: CRESCENT,
	HAMIT: CRESCENT,
};

/** A coin that weighs more than this is several in one, and is drawn as a pile. */
const HEAVIEST_SINGLE = 8;

const coin =
	({ code, goldGrams = 0 }: Instrument) =>
	({ face, shine, edge }: Shades): string =>
		(goldGrams > HEAVIEST_SINGLE ? [20, 18, 16] : [16])
			.map((y) => `<circle cx="16" cy="${y}" r="10.5" fill="${face}" stroke="${edge}"/>`)
			.join("") +
		`<circle cx="16" cy="16" r="7.5" fill="${shine}" stroke="${edge}" stroke-dasharray="1 1.6"/>` +
		`<path d="${EMBLEMS[code] ?? STAR}" fill="${edge}"/>`;

const bracelet = ({ face, shine, edge }: Shades): string =>
	[
		[edge, 5, ""],
		[face, 3.4, ""],
		[shine, 1.4, "2 3"],
	]
		.map(
			([stroke, width, dashes]) =>
				`<ellipse cx="16" cy="16" rx="9.5" ry="7" transform="rotate(-25 16 16)" fill="none" stroke="${stroke}" stroke-width="${width}"${dashes && ` stroke-dasharray="${dashes}"`}/>`,
		)
		.join("");

const chart = ({ edge }: Shades): string =>
	`<path d="M7 22l6-7 4 4 8-9m-5 0h5v5" fill="none" stroke="${edge}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>`;

const { gold, silver, platinum, palladium } = METAL_SHADES;
const SHADES: Record<string, Shades> = {
	GUMUS: silver,
	XAG: silver,
	PLATIN: platinum,
	PALADYUM: palladium,
	XU100: platinum,
};

const shapeOf = (code: string): ((shades: Shades) => string) => {
	if (code === "XU100") return chart;
	if (code.startsWith("AYAR")) return bracelet;
	const minted = COINS.find((each) => code.startsWith(each.code));
	return minted ? coin(minted) : bar;
};

/** Our own drawing for a gold form, a metal or the index. */
export const metalMarkOf = (code: string): string => {
	const shades = SHADES[code] ?? gold;
	return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32"><path d="M0 0h32v32H0z" fill="${shades.ground}"/>${shapeOf(code)(shades)}</svg>`;
};
