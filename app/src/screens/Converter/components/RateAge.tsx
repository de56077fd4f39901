import type { ReactElement } from "react";
import { shallowEqual } from "react-redux";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { formatDay } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { historyApi } from "@/store/history/historyApi";
import { useAppSelector } from "@/store/hooks";
import type { AppTextProps } from "@/ui/text/AppText";
import { Note } from "@/ui/text/Note";
import { selectDayRates, selectRateDays, selectRatesKey, selectUnpriced } from "../modules/rates";

interface Props extends Pick<AppTextProps, "style" | "testID" | "align"> {
	units: readonly string[];
}

/** Where the rates behind a result are from: their age, their day or their bulletin. Or why there are none. */
export const RateAge = ({ units, ...rest }: Props): ReactElement | null => {
	const { t, unit, language } = useI18n();
	const key = useAppSelector(selectRatesKey);
	const day = useAppSelector(selectDayRates);
	const hasFailed = useAppSelector((state) => key !== null && historyApi.endpoints.rates.select(key)(state).isError);
	const days = useAppSelector((state) => selectRateDays(state, units), shallowEqual);
	const codes = useAppSelector((state) => selectUnpriced(state, units), shallowEqual)
		.map(unit)
		.join(", ");
	if (!key && !codes) return <QuoteAge always codes={units} {...rest} />;

	const describe = (): string => {
		if (!key) return t("converter.noPrice", { codes });
		if (!day) return t(hasFailed ? "converter.dayNotSaved" : "loading");
		if (codes) return t(`converter.noRate.${key.source}`, { codes });
		const used = t(`converter.used.${key.source}`, { date: days.map((each) => formatDay(each, language)).join(", ") });
		return day.date === key.date ? used : `${used} ${t("converter.maybeNewer")}`;
	};
	return (
		<Note warning={codes !== "" || day?.date !== key?.date} {...rest}>
			{describe()}
		</Note>
	);
};
