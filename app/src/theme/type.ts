import { Platform } from "react-native";

/** On the web, text shows in a system font until ours has loaded. */
const withFallback = (family: string): string => (Platform.OS === "web" ? `${family}, system-ui, sans-serif` : family);

export const FONTS = { regular: withFallback("NunitoSans_400Regular"), bold: withFallback("NunitoSans_700Bold") };

export const TEXT_SIZES = {
	tab: 10.5,
	caps: 11,
	caption: 12,
	small: 13.5,
	body: 15,
	section: 15.5,
	/** Safari zooms in on a field with smaller text. */ input: 16,
	title: 18,
	amount: 22,
	price: 30,
	hero: 32,
};
export type TextSize = keyof typeof TEXT_SIZES;

export const LINE_HEIGHT = 1.36;

/** The most that text grows where its box can't: the tab bar, the header and the keypad. */
export const CHROME_SCALE = 1.25;
/** The most that a main figure grows. */
export const FIGURE_SCALE = 1.5;

// Widths in Nunito Sans Bold, in ems, rounded up. Its digits are all equally wide.
const emsOf = (character: string): number => {
	if (/[.,\s]/.test(character)) return 0.28;
	if (/[\d+−×÷=$₺a-z]/.test(character)) return 0.61;
	return /[%—MW]/.test(character) ? 1.05 : 0.75;
};

export const textWidth = (text: string, fontSize: number): number =>
	[...text].reduce((ems, character) => ems + emsOf(character), 0) * fontSize;

/** The largest size, up to `fontSize`, at which a figure fits `width` on one line. */
export const fittedSize = (text: string, fontSize: number, width: number): number =>
	Math.min(fontSize, Math.floor((2 * width) / textWidth(text, 1)) / 2);
