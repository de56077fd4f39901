import type { ReactElement } from "react";
import { Spoken } from "../../../components/Spoken";
import { useWords } from "../../../modules/words";
import { useTrailing } from "../../../store/useTrailing";
import { otherEnd } from "../modules/converterSlice";
import { selectAmounts, selectFigures } from "../modules/selectors";

export const SpokenResult = (): ReactElement => {
	const { t, name } = useWords();
	const text = useTrailing((state) => {
		const end = otherEnd(state.converter.typedEnd);
		return selectAmounts(state)[end] && `${selectFigures(state)[end].figure} ${name(state.converter.pair[end])}`;
	});
	return <Spoken testID="converter-spoken" text={text ?? t("converter.noResult")} />;
};
