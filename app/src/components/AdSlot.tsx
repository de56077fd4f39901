import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useInFront } from "../modules/inFront";
import { ads } from "../modules/services/ads";
import { useWords } from "../modules/words";
import { selectShowsAds } from "../screens/Paywall/modules/entitlementSlice";
import { useAppSelector } from "../store/hooks";
import { GUTTER, RADII } from "../theme/metrics";
import { themed } from "../theme/theme";
import { IconButton } from "./IconButton";

/** The banner has a strip of its own, so that it is never over a control or a price. */
export const AdSlot = (): ReactElement | null => {
	const styles = useStyles();
	const { t } = useWords();
	const navigation = useNavigation();
	const inFront = useInFront();
	if (!useAppSelector(selectShowsAds)) return null;
	return (
		<View style={styles.slot} testID={inFront ? "ad-banner" : undefined}>
			<View style={styles.banner}>{inFront && ads.showBanner()}</View>
			<IconButton
				icon="close-circle-outline"
				label={t("pro.removeAds")}
				onPress={() => navigation.navigate("Paywall")}
			/>
		</View>
	);
};

const useStyles = themed(({ colors }) => ({
	slot: {
		flexDirection: "row",
		alignItems: "center",
		marginHorizontal: GUTTER,
		marginTop: 4,
		paddingLeft: 14,
		borderRadius: RADII.row,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: colors.hairline,
	},
	banner: { flex: 1 },
}));
