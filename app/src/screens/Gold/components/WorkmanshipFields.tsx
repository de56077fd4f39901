import { HALLMARKS, type Karat, MILYEM_MEANINGS, NO_AMOUNT, WORKMANSHIP_UNITS } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { Segments } from "@/ui/buttons/Segments";
import { AmountField } from "@/ui/forms/AmountField";
import { type TypedWorkmanship, workmanshipFrom } from "../modules/items";

interface Props {
	typed: TypedWorkmanship;
	karat: Karat;
	onChange: (changes: Partial<TypedWorkmanship>) => void;
	testID: string;
}

export const WorkmanshipFields = ({ typed, karat, onChange, testID }: Props): ReactElement => {
	const { t } = useI18n();
	const { workmanship, workmanshipUnit, milyemMeaning } = typed;
	const mustAsk = workmanshipFrom({ ...typed, milyemMeaning: null }, karat).problem === "ambiguous";
	const question = t("gold.whichMilyem", { hallmark: HALLMARKS[karat] });

	return (
		<>
			<Segments
				label={t("gold.workmanshipUnit")}
				values={WORKMANSHIP_UNITS}
				value={workmanshipUnit}
				titleOf={(unit) => t(`gold.units.${unit}`)}
				// A figure means something else in the other unit.
				onChange={(unit) => unit !== workmanshipUnit && onChange({ workmanshipUnit: unit, workmanship: NO_AMOUNT })}
				testID={`${testID}-unit`}
			/>
			<AmountField
				rule="any"
				label={t("gold.workmanship")}
				unit={workmanshipUnit === "lira" ? "₺/g" : "milyem"}
				amount={workmanship}
				onChange={(next) => onChange({ workmanship: next, milyemMeaning: null })}
				problem={mustAsk && !milyemMeaning ? question : undefined}
				testID={testID}
			/>
			{mustAsk && (
				<Segments
					label={question}
					values={MILYEM_MEANINGS}
					value={milyemMeaning}
					titleOf={(each) => t(`gold.meanings.${each}`)}
					onChange={(each) => onChange({ milyemMeaning: each })}
					testID={`${testID}-meaning`}
				/>
			)}
		</>
	);
};
