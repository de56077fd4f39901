import { type ReactElement, useState } from "react";
import type { RefreshControlProps } from "react-native";
import { useAppDispatch } from "@/store/hooks";
import { refreshPrices } from "@/store/prices/refresh";
import { useTheme } from "@/theme/theme";
import { PullToRefresh } from "./PullToRefresh";

/** A list's refreshControl. It spins only for a pull, never for a poll. */
export const usePull = (): ReactElement<RefreshControlProps> => {
	const dispatch = useAppDispatch();
	const { accentIcon } = useTheme().colors;
	const [pulling, setPulling] = useState(false);

	const refresh = (): void => {
		setPulling(true);
		void dispatch(refreshPrices()).then(() => setPulling(false));
	};

	return <PullToRefresh refreshing={pulling} onRefresh={refresh} tintColor={accentIcon} colors={[accentIcon]} />;
};
