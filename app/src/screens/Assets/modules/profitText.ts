import { type Exact, formatChange, formatGain, type Language, profitPercent, type Standing } from "@lira/core";

export const gainText = (gain: Exact | null, language: Language): string =>
	formatGain(gain, "TRY", language).replace(/^[+−]?(?=\d)/, "$&₺");

/** Such as "+₺3,000.00 (+10.00%)". */
export const profitText = (standing: Standing, language: Language): string => {
	const percent = profitPercent(standing);
	return gainText(standing.profit, language) + (percent ? ` (${formatChange(percent, language)})` : "");
};
