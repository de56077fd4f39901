import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { AppText } from "./AppText";

export const Disclaimer = (): ReactElement => (
	<AppText size="caps" tone="secondary" align="center" style={styles.text}>
		{useI18n().t("disclaimer")}
	</AppText>
);

const styles = StyleSheet.create({ text: { paddingHorizontal: 20, paddingVertical: 4 } });
