import { type Book, quotesBehind } from "@lira/core";
import { formatDateTime } from "@/modules/i18n/dates";
import type { I18n } from "@/modules/i18n/useI18n";

/** For figures that leave the app: the time of their oldest price, whether they are samples, and the disclaimer. */
export const priceNotes = (book: Book, codes: readonly string[], sample: boolean, { t, language }: I18n): string[] => {
	const times = quotesBehind(book, codes).map(({ updatedAt }) => Date.parse(updatedAt));
	return [
		times.length > 0 && t("gold.pricesAt", { time: formatDateTime(Math.min(...times), language) }),
		sample && t("gold.samplePrices"),
		t("disclaimer"),
	].filter((note) => note !== false);
};
