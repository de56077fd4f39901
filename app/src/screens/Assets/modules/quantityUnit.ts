import { COIN_CODES, instrumentOf, kindOf } from "@lira/core";
import type { Words } from "../../../modules/words";

/** What a holding is counted in. Gold's codes mean little to a reader, and some are too long for a field. */
export const quantityUnit = (code: string, { t }: Words): string => {
	if (kindOf(code) !== "gold") return code;
	if (COIN_CODES.includes(code)) return t("assets.units.pieces");
	return instrumentOf(code).quoteUnit === "USD" ? t("assets.units.ounces") : "g";
};
