import { GUTTER, TARGET } from "@/theme/metrics";
import type { Theme } from "@/theme/theme";

export const ROW_PADDING = 10;
export const MARK_SIZE = 32;
export const COLUMN_GAP = 8;
/** The star's target reaches a little over the row's end. */
export const STAR_ROOM = TARGET - 6;
const CODE_WIDTH = 40;

/** The width between a row's mark and its star. */
export const rowContentWidth = ({ width }: Theme): number =>
	width - 2 * (GUTTER + 1) - ROW_PADDING - MARK_SIZE - COLUMN_GAP - STAR_ROOM;

/** The width of the buy column, and of the sell column. */
export const priceColumnWidth = (theme: Theme): number => Math.floor((rowContentWidth(theme) - CODE_WIDTH) / 2);

/** With large text the two columns don't fit, and each price takes a line. */
export const stacksPrices = ({ cramped, fontScale }: Theme): boolean => cramped && fontScale > 1;
