import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { StyleSheet } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { EmptyState } from "@/ui/layout/EmptyState";
import { ScrollArea } from "@/ui/layout/ScrollArea";

/** Only the screens start again. The store stays, so nothing is lost, even what isn't saved yet. */
export const CrashScreen = ({ resetErrorBoundary }: FallbackProps): ReactElement => {
	const { t } = useI18n();
	return (
		<ScrollArea contentContainerStyle={styles.content} testID="screen">
			<EmptyState
				testID="crash"
				icon="bandage-outline"
				title={t("crash.title")}
				hint={t("crash.hint")}
				action={{ title: t("crash.restart"), onPress: () => resetErrorBoundary(), testID: "crash-restart" }}
			/>
		</ScrollArea>
	);
};

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: "center" } });
