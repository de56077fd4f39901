export const RADII = {
	range: 5,
	pill: 6,
	chip: 9,
	tile: 10,
	row: 12,
	notice: 14,
	card: 18,
	converter: 20,
	tabBar: 22,
	sheet: 24,
	round: 999,
};

/** The least width and height of anything that can be tapped. */
export const TARGET = 48;
/** Between the page's edge and a card. */
export const GUTTER = 12;
/** Between a card's edge and its content. */
export const INSET = 16;
/** In a wide window the app is a centred column. */
export const COLUMN_WIDTH = 480;
export const HEADER_HEIGHT = 52;

export const PRESSED_OPACITY = 0.55;
