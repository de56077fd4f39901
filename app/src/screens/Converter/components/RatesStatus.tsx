import { skipToken } from "@reduxjs/toolkit/query/react";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { StatusLine } from "@/components/prices/StatusLine";
import { formatDay } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { sessionChanged } from "@/store/converter/sessionSlice";
import { historyApi } from "@/store/history/historyApi";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { IconButton } from "@/ui/buttons/IconButton";
import { selectRatesKey } from "../modules/rates";

/** Loads the chosen day's rates, and names that day or source in place of the live status. */
export const RatesStatus = (): ReactElement => {
	const { t, language } = useI18n();
	const dispatch = useAppDispatch();
	const key = useAppSelector(selectRatesKey);
	const checkedAt = useAppSelector(({ connection }) => connection.checkedAt);
	const { refetch, isError } = historyApi.useRatesQuery(key ?? skipToken, { refetchOnMountOrArgChange: true });
	const retry = useEffectEvent(() => void (isError && refetch()));
	useEffect(() => retry(), [checkedAt]);

	if (!key) return <StatusLine />;
	return (
		<StatusLine instead={t(`converter.status.${key.source}`, { date: formatDay(key.date, language) })}>
			<IconButton
				icon="close"
				label={t("converter.backToLive")}
				testID="converter-live"
				onPress={() => dispatch(sessionChanged({ date: null, source: "market" }))}
			/>
		</StatusLine>
	);
};
