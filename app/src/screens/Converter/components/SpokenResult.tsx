import { formatAmount } from "@lira/core";
import type { ReactElement } from "react";
import { Spoken } from "../../../components/Spoken";
import { useWords } from "../../../modules/words";
import { useAppSelector } from "../../../store/hooks";
import { otherEnd } from "../modules/converterSlice";
import { selectAmounts } from "../modules/selectors";

export const SpokenResult = (): ReactElement => {
	const { t, name, language } = useWords();
	const end = useAppSelector(({ converter }) => otherEnd(converter.typedEnd));
	const unit = useAppSelector(({ converter }) => converter.pair[end]);
	const result = useAppSelector(selectAmounts)[end];
	return (
		<Spoken
			testID="converter-spoken"
			text={result ? `${formatAmount(result, unit, language)} ${name(unit)}` : t("converter.noResult")}
		/>
	);
};
