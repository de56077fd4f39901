import { CATEGORIES } from "@lira/core";
import type { ReactElement } from "react";
import { formatDay } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { selectLastSessions } from "@/store/prices/selectors";
import { usePrices } from "@/store/prices/usePrices";
import { Note } from "@/ui/text/Note";

interface Props {
	codes: readonly string[];
	testID?: string;
}

/** Names the closed markets among these instruments', and the session that their figures are from. */
export const ClosedMarkets = ({ codes, testID }: Props): ReactElement | null => {
	const { t, language } = useI18n();
	const sessions = usePrices((state) => selectLastSessions(state, codes));
	const lines = [...new Set(Object.values(sessions))].map((day) => {
		const names = CATEGORIES.filter((category) => sessions[category] === day).map((category) =>
			t(`closed.markets.${category}`),
		);
		return t("closed.note", { names: names.join(", "), day: formatDay(day, language) });
	});
	return lines.length > 0 ? (
		<Note bold testID={testID}>
			{lines.join("\n")}
		</Note>
	) : null;
};
