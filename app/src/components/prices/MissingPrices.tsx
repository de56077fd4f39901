import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { selectBook } from "@/store/prices/selectors";
import { usePrices } from "@/store/prices/usePrices";
import { Note } from "@/ui/text/Note";

interface Props {
	codes: readonly string[];
	testID?: string;
}

/** Says which of the prices behind a figure are missing, and so why it is "—". */
export const MissingPrices = ({ codes, testID }: Props): ReactElement | null => {
	const { t, name } = useI18n();
	const missing = usePrices((state) => codes.filter((code) => !selectBook(state)[code]));
	if (missing.length === 0) return null;
	return (
		<Note warning testID={testID}>
			{t("age.missing", { names: missing.map(name).join(", ") })}
		</Note>
	);
};
