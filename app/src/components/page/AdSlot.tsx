import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { ads } from "@/modules/services/ads";
import { selectShowsAds } from "@/store/entitlement/selectors";
import { useAppSelector } from "@/store/hooks";
import { GUTTER, RADII } from "@/theme/metrics";
import { makeStyles } from "@/theme/theme";
import { CHROME_SCALE } from "@/theme/type";
import { IconButton } from "@/ui/buttons/IconButton";
import { Note } from "@/ui/text/Note";

/** The banner has a strip of its own, so that it is never over a control or a price. */
export const AdSlot = (): ReactElement | null => {
	const styles = useStyles();
	const { t } = useI18n();
	const navigation = useNavigation();
	const isFocused = useIsFocused();
	if (!useAppSelector(selectShowsAds)) return null;
	return (
		<View style={styles.slot} testID={isFocused ? "ad-banner" : undefined}>
			<View style={styles.banner}>
				{isFocused && (ads.showBanner() ?? <Note maxScale={CHROME_SCALE}>{t("pro.ad")}</Note>)}
			</View>
			<View style={styles.close}>
				<IconButton
					icon="close-circle-outline"
					label={t("pro.removeAds")}
					onPress={() => navigation.navigate("Paywall")}
				/>
			</View>
		</View>
	);
};

const useStyles = makeStyles(({ colors }) => ({
	slot: {
		flexDirection: "row",
		alignItems: "center",
		marginHorizontal: GUTTER,
		marginTop: 2,
		paddingLeft: 14,
		borderRadius: RADII.row,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: colors.hairline,
	},
	banner: { flex: 1 },
	close: { marginVertical: -5 },
}));
