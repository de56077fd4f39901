import type { CSSProperties, ReactElement } from "react";
import { RADII } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { FONTS, TEXT_SIZES } from "@/theme/type";
import type { DateInputProps } from "./DateInput";

/** Stands for a date that is only partly typed, which the browser reports as empty. */
const UNFINISHED = "unfinished";

/** The browser's own date field, since the community picker does nothing on the web. */
export const DateInput = ({ label, date, onChange, testID }: DateInputProps): ReactElement => {
	const { colors, dark, fontScale } = useTheme();
	const style: CSSProperties = {
		boxSizing: "border-box",
		width: "100%",
		minHeight: 50,
		padding: "0 12px",
		borderRadius: RADII.row,
		border: `1px solid ${colors.hairline}`,
		background: colors.raised,
		color: colors.text,
		colorScheme: dark ? "dark" : "light",
		fontFamily: FONTS.bold,
		fontSize: TEXT_SIZES.input * Math.min(fontScale, 1.6),
	};
	const report = ({ currentTarget }: { currentTarget: HTMLInputElement }): void => {
		const typed = currentTarget.validity.badInput ? UNFINISHED : currentTarget.value;
		if (typed !== date) onChange(typed);
	};
	return (
		<input
			type="date"
			aria-label={label}
			data-testid={testID}
			max="9999-12-31"
			value={date === UNFINISHED ? "" : date}
			onChange={report}
			onBlur={report}
			style={style}
		/>
	);
};
