import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { useTheme } from "@/theme/theme";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { AppText } from "@/ui/text/AppText";
import type { HistoryLoad } from "./useHistory";

interface Props {
	load: HistoryLoad;
}

/** Says that history is loading, that it failed, or how old the saved one is. Nothing when it is fresh. */
export const HistoryState = ({ load: { points, failed, age, retry } }: Props): ReactElement | null => {
	const { t, ago } = useI18n();
	const { colors } = useTheme();
	const complete = points !== undefined;
	if (!failed)
		return complete ? null : (
			<ActivityIndicator
				accessibilityLabel={t("loading")}
				color={colors.accentIcon}
				style={styles.state}
				testID="history-loading"
			/>
		);
	return (
		<View style={complete ? styles.centred : styles.state} testID="history-failed">
			<AppText size="small" tone="warning" align="center">
				{complete ? t("detail.saved", { age: ago(age) }) : t("detail.failed")}
			</AppText>
			<LinkButton title={t("action.retry")} onPress={retry} />
		</View>
	);
};

const styles = StyleSheet.create({
	centred: { alignItems: "center" },
	state: { minHeight: 160, alignItems: "center", justifyContent: "center" },
});
