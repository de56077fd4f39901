import { DAY } from "@lira/core";
import { formatDateTime } from "../modules/dates";
import { useWords } from "../modules/words";
import { ageSince, selectFetchedAt, selectHitch } from "../screens/Markets/modules/selectors";
import { useAppSelector } from "../store/hooks";

export interface AgeWarning {
	cause: string;
	text: string;
	urgent: boolean;
	/** New prices are on their way, so there is nothing to retry. */
	passing: boolean;
}

/** Why the saved prices aren't live and how old they are. Null while they are live, or there are none. */
export const useAgeWarning = (): AgeWarning | null => {
	const { t, ago, language } = useWords();
	const hitch = useAppSelector(selectHitch);
	const fetchedAt = useAppSelector((state) => (selectHitch(state) ? selectFetchedAt(state) : null));
	const age = useAppSelector((state) => (fetchedAt === null ? 0 : ageSince(state, fetchedAt)));
	if (!hitch || fetchedAt === null) return null;

	const passing = hitch === "updating";
	const urgent = age > DAY;
	const text = t("banner.age", { age: ago(age), time: formatDateTime(fetchedAt, language) });
	return { cause: t(`banner.${hitch}`), text: urgent ? `${text} ${t("banner.overADay")}` : text, urgent, passing };
};
