import type { TypedAmount } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { AmountField } from "@/ui/forms/AmountField";

interface Props {
	stones: TypedAmount;
	isTooHeavy: boolean;
	onChange: (changes: { stones: TypedAmount }) => void;
	testID: string;
}

export const StonesField = ({ stones, isTooHeavy, onChange, testID }: Props): ReactElement => {
	const { t } = useI18n();
	return (
		<AmountField
			rule="any"
			label={t("gold.stones")}
			unit="g"
			amount={stones}
			onChange={(typed) => onChange({ stones: typed })}
			problem={isTooHeavy ? t("gold.stonesTooHeavy") : undefined}
			testID={testID}
		/>
	);
};
