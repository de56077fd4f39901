import { asTyped, EXCHANGE_TAX, pastDateProblem, RATE_SOURCES, readField } from "@lira/core";
import { type ReactElement, useState } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { feeChanged, NO_FEE } from "@/store/converter/converterSlice";
import { sessionChanged } from "@/store/converter/sessionSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useToday } from "@/store/prices/useToday";
import { Chip } from "@/ui/buttons/Chip";
import { MainButton } from "@/ui/buttons/MainButton";
import { Segments } from "@/ui/buttons/Segments";
import { AmountField } from "@/ui/forms/AmountField";
import { DateInput } from "@/ui/forms/DateInput";
import { Field } from "@/ui/forms/Field";
import { Card } from "@/ui/layout/Card";
import { ChipGrid, GROWING } from "@/ui/layout/ChipGrid";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { Sheet } from "@/ui/sheets/Sheet";

interface Props {
	onClose: () => void;
}

/** The choices that most conversions do without: a day, the central bank's rate and a fee. */
export const OptionsSheet = ({ onClose }: Props): ReactElement => {
	const { t, language } = useI18n();
	const dispatch = useAppDispatch();
	const today = useToday();
	const source = useAppSelector(({ converterSession }) => converterSession.source);
	const fee = useAppSelector(({ converter }) => converter.fee);
	const [date, setDate] = useState(useAppSelector(({ converterSession }) => converterSession.date) ?? "");
	const dateProblem = pastDateProblem(date, today);

	const chooseDate = (text: string): void => {
		setDate(text);
		if (!pastDateProblem(text, today)) dispatch(sessionChanged({ date: text || null }));
	};

	return (
		<Sheet title={t("converter.options")} onClose={onClose}>
			<ScrollArea>
				<Card>
					<Field label={t("converter.source")}>
						<Segments
							label={t("converter.source")}
							values={RATE_SOURCES}
							value={source}
							titleOf={(each) => t(`converter.sources.${each}`)}
							onChange={(each) => dispatch(sessionChanged({ source: each }))}
							testID="converter-source"
						/>
					</Field>
					<Field label={t("converter.date")} problem={dateProblem && t(`date.${dateProblem}`)} field="converter-date">
						<DateInput label={t("converter.date")} date={date} onChange={chooseDate} testID="converter-date" />
					</Field>
					<AmountField
						rule="any"
						label={t("converter.fee")}
						unit="%"
						amount={fee.percent}
						problem={Number(readField(fee.percent, "any").value) >= 100 ? t("converter.feeTooHigh") : undefined}
						onChange={(percent) => dispatch(feeChanged({ percent, isTax: false }))}
						testID="converter-fee"
					/>
					<ChipGrid role="radiogroup" label={t("converter.fee")}>
						<Chip
							title={t("converter.noFee")}
							chosen={fee.percent.text === ""}
							testID="fee-none"
							onPress={() => dispatch(feeChanged(NO_FEE))}
							style={GROWING}
						/>
						<Chip
							title={t("converter.taxPreset")}
							chosen={fee.isTax}
							testID="fee-tax"
							onPress={() => dispatch(feeChanged({ percent: asTyped(EXCHANGE_TAX, language), isTax: true }))}
							style={GROWING}
						/>
					</ChipGrid>
					<MainButton title={t("action.done")} testID="options-done" onPress={onClose} />
				</Card>
			</ScrollArea>
		</Sheet>
	);
};
