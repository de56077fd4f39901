import { DAY } from "@lira/core";
import { formatDateTime } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppSelector } from "@/store/hooks";
import { ageSince, selectPricedAt, selectStaleReason } from "@/store/prices/selectors";

export interface AgeWarning {
	cause: string;
	/** In a few words. */
	age: string;
	text: string;
	urgent: boolean;
	/** New prices are on their way, so there is nothing to retry. */
	passing: boolean;
}

/** Why the saved prices aren't live and how old they are. Null while they are live, or there are none. */
export const useAgeWarning = (): AgeWarning | null => {
	const { t, ago, language } = useI18n();
	const reason = useAppSelector(selectStaleReason);
	const hasPrices = useAppSelector(({ snapshot }) => snapshot.saved !== null);
	const pricedAt = useAppSelector((state) => (selectStaleReason(state) ? selectPricedAt(state) : null));
	const age = useAppSelector((state) => (pricedAt === null ? 0 : ageSince(state, pricedAt)));
	if (!reason || !hasPrices) return null;

	const passing = reason === "updating";
	const urgent = age > DAY;
	const text =
		pricedAt === null
			? t("banner.ahead")
			: t("banner.age", { age: ago(age), time: formatDateTime(pricedAt, language) });
	return {
		cause: t(`banner.${reason}`),
		age: pricedAt === null ? t("age.ahead") : ago(age),
		text: urgent ? `${text} ${t("banner.overADay")}` : text,
		urgent,
		passing,
	};
};
