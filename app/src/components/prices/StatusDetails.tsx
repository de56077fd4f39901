import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { AgeWarning } from "@/components/notices/useAgeWarning";
import { useI18n } from "@/modules/i18n/useI18n";
import { GUTTER } from "@/theme/metrics";
import { CHROME_SCALE } from "@/theme/type";
import { AppText } from "@/ui/text/AppText";
import { RetryButton } from "./RetryButton";

interface Props {
	warning: AgeWarning | null;
	sample: boolean;
}

export const StatusDetails = ({ warning, sample }: Props): ReactElement => {
	const { t } = useI18n();
	const tone = warning ? (warning.urgent ? "falling" : "warning") : "secondary";
	const small = { tone, maxScale: CHROME_SCALE } as const;
	return (
		<View style={styles.details} testID="status-cause">
			{warning && (
				<AppText size="small" bold {...small}>
					{warning.cause}
				</AppText>
			)}
			<AppText size="caption" {...small}>
				{[warning?.text ?? t("status.hint"), sample && t("messages.sample")].filter(Boolean).join(" ")}
			</AppText>
			{!warning?.passing && <RetryButton tone={warning ? tone : "accent"} />}
		</View>
	);
};

const styles = StyleSheet.create({ details: { paddingHorizontal: GUTTER + 4, paddingTop: 2 } });
