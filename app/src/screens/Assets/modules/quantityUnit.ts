import { COIN_CODES, instrumentOf, isOldDated, kindOf } from "@lira/core";
import type { I18n } from "@/modules/i18n/useI18n";

/** What a holding is counted in. Gold's codes mean little to a reader, and some are too long for a field. */
export const quantityUnit = (code: string, { t }: I18n): string => {
	if (kindOf(code) !== "gold") return code;
	if (COIN_CODES.includes(code) || isOldDated(code)) return t("assets.units.pieces");
	return instrumentOf(code).quoteUnit === "USD" ? t("assets.units.ounces") : "g";
};
