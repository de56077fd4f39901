import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useWords } from "../modules/words";
import type { HistoryLoad } from "../screens/Detail/modules/useHistories";
import { useLook } from "../theme/theme";
import { Label } from "./Label";
import { LinkButton } from "./LinkButton";

interface Props {
	load: HistoryLoad;
}

/** Says that history is loading, that it failed, or how old the saved one is. Nothing when it is fresh. */
export const HistoryState = ({ load: { complete, failed, age, retry } }: Props): ReactElement | null => {
	const { t, ago } = useWords();
	const { colors } = useLook();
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
			<Label size="small" tone="warning" align="center">
				{complete ? t("detail.saved", { age: ago(age) }) : t("detail.failed")}
			</Label>
			<LinkButton title={t("action.retry")} onPress={retry} />
		</View>
	);
};

const styles = StyleSheet.create({
	centred: { alignItems: "center" },
	state: { minHeight: 160, alignItems: "center", justifyContent: "center" },
});
