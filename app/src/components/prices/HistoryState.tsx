import { STALE_AFTER } from "@lira/core";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppSelector } from "@/store/hooks";
import { selectIsSample } from "@/store/prices/selectors";
import { useTheme } from "@/theme/theme";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { Note } from "@/ui/text/Note";
import type { HistoryLoad } from "./useHistory";

interface Props {
	load: HistoryLoad;
}

/** Says that history is loading, that it failed, how old the saved one is, or that it is a sample. */
export const HistoryState = ({ load: { points, failed, age, sample, retry } }: Props): ReactElement => {
	const { t, ago } = useI18n();
	const { colors } = useTheme();
	const isMarkedAbove = useAppSelector(selectIsSample);
	if (!points && !failed)
		return (
			<ActivityIndicator
				accessibilityLabel={t("loading")}
				color={colors.accentIcon}
				style={styles.state}
				testID="history-loading"
			/>
		);
	return (
		<>
			{points && sample && !isMarkedAbove && (
				<Note warning bold align="center" testID="history-sample">
					{t("status.sampleBadge")}
				</Note>
			)}
			{!failed && age > STALE_AFTER && (
				<Note warning size="small" align="center" testID="history-old">
					{t("detail.updating", { age: ago(age) })}
				</Note>
			)}
			{failed && (
				<View style={points ? styles.centred : styles.state} testID="history-failed">
					<Note warning size="small" align="center">
						{points ? t("detail.saved", { age: ago(age) }) : t("detail.failed")}
					</Note>
					<LinkButton title={t("action.retry")} onPress={retry} />
				</View>
			)}
		</>
	);
};

const styles = StyleSheet.create({
	centred: { alignItems: "center" },
	state: { minHeight: 160, alignItems: "center", justifyContent: "center" },
});
