import { type ReactElement, useDeferredValue } from "react";
import { Spoken } from "../../../components/Spoken";
import { useWords } from "../../../modules/words";
import { useAppSelector } from "../../../store/hooks";
import { otherEnd } from "../modules/converterSlice";
import { selectAmounts, selectFigures } from "../modules/selectors";

export const SpokenResult = (): ReactElement => {
	const { t, name } = useWords();
	const text = useAppSelector((state) => {
		const end = otherEnd(state.converter.typedEnd);
		return selectAmounts(state)[end] && `${selectFigures(state)[end].figure} ${name(state.converter.pair[end])}`;
	});
	return <Spoken testID="converter-spoken" text={useDeferredValue(text) ?? t("converter.noResult")} />;
};
