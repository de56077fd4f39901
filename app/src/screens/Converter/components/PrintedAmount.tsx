import type { ReactElement } from "react";
import { Label } from "../../../components/Label";
import { useWords } from "../../../modules/words";
import { useAppSelector } from "../../../store/hooks";
import { selectPrintedRows } from "../modules/multi";

interface Props {
	unit: string;
	room: number;
}

/** All that a key renders again in a row that isn't being typed into. */
export const PrintedAmount = ({ unit, room }: Props): ReactElement => {
	const { language } = useWords();
	return (
		<Label size="title" bold align="right" fit={room} testID={`multi-${unit}`}>
			{useAppSelector((state) => selectPrintedRows(state, language)[unit]?.text)}
		</Label>
	);
};
