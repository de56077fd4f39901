import { groupBy, type Holding } from "@lira/core";

export type AssetRow =
	{ id: string; holding: Holding; grouped: boolean } | { id: string; lots: Holding[]; open: boolean };

/** A row for each instrument, with its lots under it if it is open. A lone lot is its own row. */
export const assetRows = (holdings: readonly Holding[], openCodes: readonly string[]): AssetRow[] =>
	groupBy(holdings, ({ code }) => code).flatMap((lots): AssetRow[] => {
		const [{ code }] = lots;
		const rows = lots.map((holding) => ({ id: holding.id, holding, grouped: lots.length > 1 }));
		const open = openCodes.includes(code);
		return lots.length === 1 ? rows : [{ id: code, lots, open }, ...(open ? rows : [])];
	});
