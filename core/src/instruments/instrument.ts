export const CATEGORIES = ["currency", "gold", "metal", "index", "crypto"] as const;
export type Category = (typeof CATEGORIES)[number];

export interface Instrument {
	code: string;
	nameTr: string;
	nameEn: string;
	/** More words that a search finds it by. */
	everydayNames?: string;
	category: Category;
	quoteUnit: "TRY" | "USD";
	goldGrams?: number;
	/** Fine gold per gram, from 0 to 1. */
	purity?: number;
}
