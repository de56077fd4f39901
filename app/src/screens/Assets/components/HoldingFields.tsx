import { HOLDING_KINDS, kindOf, NO_AMOUNT, UNITS } from "@lira/core";
import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { InstrumentField } from "@/components/pickers/InstrumentField";
import { useI18n } from "@/modules/i18n/useI18n";
import { useToday } from "@/store/prices/useToday";
import { Segments } from "@/ui/buttons/Segments";
import { AmountField } from "@/ui/forms/AmountField";
import { DateInput } from "@/ui/forms/DateInput";
import { Field } from "@/ui/forms/Field";
import { TextBox } from "@/ui/forms/TextBox";
import { dateProblem, FIRST_OF_KIND, type HoldingForm, MAX_NOTE_LENGTH } from "../modules/holdingForm";
import { quantityUnit } from "../modules/quantityUnit";

interface Props {
	control: Control<HoldingForm>;
	/** Save has been tried, so an empty quantity is now a problem. */
	tried: boolean;
}

export const HoldingFields = ({ control, tried }: Props): ReactElement => {
	const i18n = useI18n();
	const { t } = i18n;
	const today = useToday();
	const { field: code } = useController({ control, name: "code" });
	const { field: quantity } = useController({ control, name: "quantity" });
	const { field: unitCost } = useController({ control, name: "unitCost" });
	const { field: note } = useController({ control, name: "note" });
	const validate = (value: string): string | true => {
		const problem = dateProblem(value, today, Date.now());
		return problem ? t(`date.${problem}`) : true;
	};
	const { field: date, fieldState } = useController({ control, name: "date", rules: { validate } });
	const kind = kindOf(code.value);
	// A cost is a price of one instrument.
	const choose = (chosen: string): void => {
		if (chosen !== code.value) unitCost.onChange(NO_AMOUNT);
		code.onChange(chosen);
	};

	return (
		<>
			<Field label={t("assets.kind")}>
				<Segments
					label={t("assets.kind")}
					values={HOLDING_KINDS}
					value={kind}
					titleOf={(each) => t(`assets.kinds.${each}`)}
					onChange={(each) => each !== kind && choose(FIRST_OF_KIND[each])}
					testID="holding-kind"
				/>
			</Field>
			<InstrumentField
				label={t("assets.instrument")}
				code={code.value}
				among={UNITS.filter((unit) => kindOf(unit.code) === kind)}
				onChange={choose}
				testID="holding-instrument"
			/>
			<AmountField
				required={tried}
				label={t("assets.quantity")}
				unit={quantityUnit(code.value, i18n)}
				amount={quantity.value}
				onChange={quantity.onChange}
				testID="holding-quantity"
			/>
			{code.value !== "TRY" && (
				<AmountField
					required={tried && unitCost.value.text.trim() !== ""}
					rule="any"
					label={t("assets.unitCost")}
					unit="₺"
					amount={unitCost.value}
					onChange={unitCost.onChange}
					testID="holding-cost"
				/>
			)}
			<Field label={t("assets.date")} problem={fieldState.error?.message} field="holding-date">
				<DateInput label={t("assets.date")} date={date.value} onChange={date.onChange} testID="holding-date" />
			</Field>
			<Field label={t("assets.note")}>
				<TextBox
					aria-label={t("assets.note")}
					value={note.value}
					onChangeText={note.onChange}
					maxLength={MAX_NOTE_LENGTH}
					testID="holding-note"
				/>
			</Field>
		</>
	);
};
