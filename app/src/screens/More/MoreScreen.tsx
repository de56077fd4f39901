import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Page } from "@/components/page/Page";
import { useI18n } from "@/modules/i18n/useI18n";
import type { ScreenProps } from "@/modules/navigation/params";
import { GUTTER } from "@/theme/metrics";
import { ToolCard } from "./components/ToolCard";

export const MoreScreen = ({ navigation }: ScreenProps<"More">): ReactElement => {
	const { t } = useI18n();
	return (
		<Page ad title={t("tabs.more")}>
			<View style={styles.hub}>
				<ToolCard
					wide
					icon="calculator"
					title={t("gold.title")}
					blurb={t("gold.blurb")}
					testID="more-gold"
					onPress={() => navigation.navigate("Gold")}
				/>
				<ToolCard
					icon="time"
					title={t("whatIf.title")}
					blurb={t("whatIf.blurb")}
					testID="more-what-if"
					onPress={() => navigation.navigate("WhatIf")}
				/>
				<ToolCard
					icon="settings"
					title={t("settings.title")}
					blurb={t("settings.blurb")}
					testID="more-settings"
					onPress={() => navigation.navigate("Settings")}
				/>
			</View>
		</Page>
	);
};

const styles = StyleSheet.create({ hub: { flexDirection: "row", flexWrap: "wrap", gap: 10, padding: GUTTER } });
