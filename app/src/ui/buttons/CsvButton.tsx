import { type ReactElement, useState } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { shareFile } from "@/modules/platform/shareFile";
import { Note } from "../text/Note";
import { LinkButton } from "./LinkButton";

interface Props {
	name: string;
	write: () => string;
	testID: string;
}

export const CsvButton = ({ name, write, testID }: Props): ReactElement => {
	const { t } = useI18n();
	const [hasFailed, setFailed] = useState(false);
	const share = (): void => {
		setFailed(false);
		shareFile(name, "csv", write()).catch(() => setFailed(true));
	};

	return (
		<>
			<LinkButton once icon="download-outline" title="CSV" testID={testID} onPress={share} />
			{hasFailed && (
				<Note warning role="alert">
					{t("gold.notSaved")}
				</Note>
			)}
		</>
	);
};
