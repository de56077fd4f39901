import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useI18n } from "@/modules/i18n/useI18n";
import { GUTTER, HEADER_HEIGHT } from "@/theme/metrics";
import { makeStyles } from "@/theme/theme";
import { CHROME_SCALE } from "@/theme/type";
import { IconButton } from "@/ui/buttons/IconButton";
import { AppText } from "@/ui/text/AppText";

export interface PageHeaderProps {
	title?: string;
	back?: boolean;
	/** Buttons after the title, or whatever stands in its place. */
	actions?: ReactNode;
}

export const PageHeader = ({ title, back, actions }: PageHeaderProps): ReactElement => {
	const styles = useStyles();
	const { t } = useI18n();
	const navigation = useNavigation();
	return (
		<View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
			<View style={[styles.bar, back && styles.withBack]}>
				{back && (
					<IconButton
						icon="chevron-back"
						tone="text"
						label={t("action.back")}
						testID="back"
						onPress={() => navigation.goBack()}
					/>
				)}
				{title && (
					<AppText role="heading" size="title" bold maxScale={CHROME_SCALE} style={styles.title}>
						{title}
					</AppText>
				)}
				{actions}
			</View>
		</View>
	);
};

const useStyles = makeStyles(({ colors }) => ({
	header: { zIndex: 1, backgroundColor: colors.header },
	bar: { minHeight: HEADER_HEIGHT, flexDirection: "row", alignItems: "center", paddingHorizontal: GUTTER },
	withBack: { paddingLeft: 0 },
	title: { flex: 1, paddingLeft: 4 },
}));
