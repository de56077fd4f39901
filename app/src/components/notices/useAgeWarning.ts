import { DAY, MINUTE } from "@lira/core";
import { formatDateTime } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppSelector } from "@/store/hooks";
import { ageSince, selectHasPrices, selectPricedAt, selectStaleReason } from "@/store/prices/selectors";

export interface AgeWarning {
	cause: string;
	/** In a few words. Null without prices. */
	age: string | null;
	text: string;
	urgent: boolean;
	/** New prices are on their way, so there is nothing to retry. */
	passing: boolean;
}

/** Why the prices aren't live, and how old the saved ones are. Null while they are live. */
export const useAgeWarning = (): AgeWarning | null => {
	const { t, ago, language } = useI18n();
	const reason = useAppSelector(selectStaleReason);
	const hasPrices = useAppSelector(selectHasPrices);
	const pricedAt = useAppSelector((state) => (selectStaleReason(state) ? selectPricedAt(state) : null));
	const age = useAppSelector((state) => (pricedAt === null ? 0 : ageSince(state, pricedAt)));
	const isUnsure = useAppSelector(({ snapshot }) => snapshot.clock?.wasSetBack === true);
	if (!reason) return null;

	const passing = reason === "updating";
	const cause = t(`banner.${reason}`);
	if (!hasPrices) return { cause, age: null, text: t("banner.emptyHint"), urgent: false, passing };

	const urgent = age > DAY;
	const since = isUnsure ? (age < MINUTE ? t("age.unsure") : t("age.atLeast", { age: ago(age) })) : ago(age);
	const text =
		pricedAt === null ? t("banner.ahead") : t("banner.age", { age: since, time: formatDateTime(pricedAt, language) });
	return {
		cause,
		age: pricedAt === null ? t("age.ahead") : since,
		text: urgent ? `${text} ${t("banner.overADay")}` : text,
		urgent,
		passing,
	};
};
