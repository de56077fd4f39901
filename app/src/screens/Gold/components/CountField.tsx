import { asTyped, Exact, limitProblem, readField, type TypedAmount } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { TARGET } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { AmountField } from "@/ui/forms/AmountField";

interface Props {
	count: TypedAmount;
	onChange: (count: TypedAmount) => void;
	testID: string;
}

/** A count by stepper or by typing. */
export const CountField = ({ count, onChange, testID }: Props): ReactElement => {
	const { t, language } = useI18n();
	const whole = Exact.of(Exact.of(readField(count, "any").value ?? 0).round(0, "down"));

	const stepper = (step: 1 | -1): ReactElement => {
		const next = whole.plus(step);
		return (
			<IconButton
				icon={step > 0 ? "add" : "remove"}
				tone="accentIcon"
				label={t(step > 0 ? "gold.more" : "gold.fewer")}
				testID={`${testID}-${step > 0 ? "more" : "fewer"}`}
				disabled={next.sign < 1 || limitProblem(next.toString()) !== undefined}
				onPress={() => onChange(asTyped(next.toString(), language))}
			/>
		);
	};

	return (
		<AmountField
			required
			rule="count"
			align="center"
			label={t("gold.count")}
			amount={count}
			onChange={onChange}
			testID={testID}
			room={useTheme().innerWidth - 2 * TARGET - 20}
			before={stepper(-1)}
			after={stepper(1)}
			boxStyle={styles.box}
		/>
	);
};

const styles = StyleSheet.create({ box: { paddingHorizontal: 0 } });
