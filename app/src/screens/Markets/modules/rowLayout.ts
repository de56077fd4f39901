import { GUTTER, TARGET } from "@/theme/metrics";
import type { Theme } from "@/theme/theme";

export const ROW_PADDING = 10;
export const MARK_SIZE = 32;
export const COLUMN_GAP = 8;

/** The width between a row's mark and its star. */
export const rowContentWidth = ({ width }: Theme): number =>
	width - 2 * (GUTTER + 1) - ROW_PADDING - MARK_SIZE - COLUMN_GAP - TARGET;

/** The width of the buy column, and of the sell column. */
export const priceColumnWidth = (theme: Theme): number => Math.floor(rowContentWidth(theme) * 0.285);
