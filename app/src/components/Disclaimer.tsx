import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useWords } from "../modules/words";
import { Label } from "./Label";

export const Disclaimer = (): ReactElement => (
	<Label size="caps" tone="secondary" align="center" style={styles.text}>
		{useWords().t("disclaimer")}
	</Label>
);

const styles = StyleSheet.create({ text: { paddingHorizontal: 20, paddingVertical: 4 } });
