import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { backupNoted } from "@/store/holdings/holdingsSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { GUTTER } from "@/theme/metrics";
import { IconButton } from "@/ui/buttons/IconButton";
import { LinkButton } from "@/ui/buttons/LinkButton";

/** Stays until the first backup, or until it is closed. */
export const BackupNote = (): ReactElement | null => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const navigation = useNavigation();
	if (useAppSelector(({ holdings }) => holdings.knowsOfBackup)) return null;

	return (
		<View style={styles.note} testID="backup-note">
			<LinkButton
				icon="save-outline"
				tone="secondary"
				title={t("backup.never")}
				onPress={() => navigation.navigate("Settings")}
			/>
			<IconButton icon="close" label={t("backup.closeNote")} onPress={() => dispatch(backupNoted())} />
		</View>
	);
};

const styles = StyleSheet.create({
	note: { flexDirection: "row", justifyContent: "space-between", paddingLeft: GUTTER + 8, paddingRight: GUTTER },
});
