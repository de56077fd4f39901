import { DAY } from "@lira/core";
import { formatDateTime } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppSelector } from "@/store/hooks";
import { ageSince, selectFetchedAt, selectStaleReason } from "@/store/prices/selectors";

export interface AgeWarning {
	cause: string;
	text: string;
	urgent: boolean;
	/** New prices are on their way, so there is nothing to retry. */
	passing: boolean;
}

/** Why the saved prices aren't live and how old they are. Null while they are live, or there are none. */
export const useAgeWarning = (): AgeWarning | null => {
	const { t, ago, language } = useI18n();
	const reason = useAppSelector(selectStaleReason);
	const fetchedAt = useAppSelector((state) => (selectStaleReason(state) ? selectFetchedAt(state) : null));
	const age = useAppSelector((state) => (fetchedAt === null ? 0 : ageSince(state, fetchedAt)));
	if (!reason || fetchedAt === null) return null;

	const passing = reason === "updating";
	const urgent = age > DAY;
	const text = t("banner.age", { age: ago(age), time: formatDateTime(fetchedAt, language) });
	return { cause: t(`banner.${reason}`), text: urgent ? `${text} ${t("banner.overADay")}` : text, urgent, passing };
};
