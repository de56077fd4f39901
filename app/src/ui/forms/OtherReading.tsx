import { type Language, writeDecimal } from "@lira/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { AppText } from "@/ui/text/AppText";

interface Props {
	/** Plain decimals. */
	value: string;
	other: string;
	onChoose: (other: string) => void;
}

/** Without grouping, since that is the very thing in doubt. */
const spell = (value: string, language: Language): string =>
	value.includes(".") ? writeDecimal(value, language) : value;

/** Says how an ambiguous amount was read, and offers the other reading. */
export const OtherReading = ({ value, other, onChoose }: Props): ReactElement => {
	const { t, language } = useI18n();
	return (
		<View style={styles.line} testID="other-reading">
			<AppText size="caption" tone="secondary" aria-live="polite">
				{t("amount.readAs", { value: spell(value, language) })}
			</AppText>
			<LinkButton title={t("amount.useOther", { value: spell(other, language) })} onPress={() => onChoose(other)} />
		</View>
	);
};

const styles = StyleSheet.create({
	line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 10 },
});
