import { useState } from "react";

interface Seen {
	code: string;
	/** Buy plus sell, so that a move of either counts. */
	level: number | null;
	move: "rose" | "fell" | null;
}

/** Which way a row's price last moved. A list reuses a row for another instrument, and that is no move. */
export const usePriceMove = (code: string, level: number | null): Seen["move"] => {
	const [seen, setSeen] = useState<Seen>({ code, level, move: null });
	if (seen.code !== code || seen.level !== level) {
		const isMove = seen.code === code && seen.level !== null && level !== null;
		setSeen({ code, level, move: isMove ? (level > (seen.level ?? 0) ? "rose" : "fell") : null });
	}
	return seen.move;
};
