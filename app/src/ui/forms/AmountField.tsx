import {
	asTyped,
	type FieldRule,
	MAX_AMOUNT_LENGTH,
	readAmount,
	readField,
	textIn,
	type TypedAmount,
} from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { useTheme } from "@/theme/theme";
import { fittedSize, FONTS, TEXT_SIZES, textWidth } from "@/theme/type";
import { AppText } from "@/ui/text/AppText";
import { Field } from "./Field";
import { OtherReading } from "./OtherReading";
import { TextBox, type TextBoxProps } from "./TextBox";

interface Props extends Pick<TextBoxProps, "testID" | "placeholder" | "onFocus" | "before" | "after" | "boxStyle"> {
	label: string;
	amount: TypedAmount;
	onChange: (amount: TypedAmount) => void;
	rule?: FieldRule;
	/** Whether being empty is a problem to report. */
	required?: boolean;
	/** A problem that the form found. */
	problem?: string;
	unit?: string;
	/** The room for the figure, if it is less than a card's. */
	room?: number;
	align?: "left" | "center";
}

const PADDING = 34;
/** The most of the box that the unit may take from the figure. */
const UNIT_SHARE = 0.4;

/** The one field for amounts. It keeps the text as typed, and says why it can't be read or how it was read. */
export const AmountField = ({
	label,
	amount,
	onChange,
	rule = "positive",
	required,
	problem,
	unit,
	room,
	align,
	after,
	...box
}: Props): ReactElement => {
	const { t, language } = useI18n();
	const { fontScale, innerWidth } = useTheme();
	const text = textIn(amount, language);
	const reading = readAmount(text, language);
	const own = readField(amount, rule).problem;
	const message = own && (own !== "empty" || required) ? t(`amount.${own}`) : problem;
	const inside = room ?? innerWidth - PADDING;
	const unitWidth = Math.min(textWidth(unit ?? "", TEXT_SIZES.small * fontScale), inside * UNIT_SHARE);
	const fontSize = Math.max(
		TEXT_SIZES.caps,
		fittedSize(text || (box.placeholder ?? ""), TEXT_SIZES.title * fontScale, inside - unitWidth),
	);

	return (
		<Field label={label} problem={message} field={box.testID}>
			<TextBox
				aria-label={label}
				inputMode="decimal"
				enterKeyHint="done"
				inputAccessoryViewButtonLabel={t("action.close")}
				value={text}
				// Or 12.4 typed into a field that holds 10 would make 1012.4.
				selectTextOnFocus
				// One over the reader's limit, so that a longer paste is refused and not cut into another number.
				maxLength={MAX_AMOUNT_LENGTH + 1}
				onChangeText={(typed) => onChange({ text: typed, language })}
				invalid={Boolean(message)}
				style={{ fontFamily: FONTS.bold, fontSize, textAlign: align }}
				after={
					unit ? (
						<AppText size="small" tone="secondary" fit={inside * UNIT_SHARE}>
							{unit}
						</AppText>
					) : (
						after
					)
				}
				{...box}
			/>
			{!reading.problem && reading.other !== undefined && (
				<OtherReading
					value={reading.value}
					other={reading.other}
					onChoose={(other) => onChange(asTyped(other, language))}
				/>
			)}
		</Field>
	);
};
