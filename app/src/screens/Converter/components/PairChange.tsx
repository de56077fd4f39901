import { pairChange } from "@lira/core";
import type { ReactElement } from "react";
import { useAppSelector } from "@/store/hooks";
import { useBook } from "@/store/prices/useBook";
import { ChangePill } from "@/ui/text/ChangePill";
import { selectConverterBook } from "../modules/rates";

/** Today's change. A past day or a bulletin has none. */
export const PairChange = (): ReactElement | null => {
	const pair = useAppSelector(({ converter }) => converter.pair);
	const change = pairChange(useBook([pair.from, pair.to], selectConverterBook), pair);
	return change && <ChangePill percent={change} />;
};
