import type { Mover } from "@lira/core";
import type { ReactElement } from "react";
import { Card } from "../../../components/Card";
import { ChangeRow } from "../../../components/ChangeRow";
import { Note } from "../../../components/Note";
import { useWords } from "../../../modules/words";

interface Props {
	movers: readonly Mover[];
	testID: string;
}

export const MoversCard = ({ movers, testID }: Props): ReactElement => {
	const { t, name } = useWords();
	return (
		<Card testID={testID}>
			{movers.map(({ code, change }) => (
				<ChangeRow key={code} code={code} title={name(code)} change={change} />
			))}
			{movers.length === 0 && <Note size="small">{t("statistics.none")}</Note>}
		</Card>
	);
};
