import BottomSheet from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useContext, useEffect } from "react";
import {
	KeyboardAvoidingView,
	Modal,
	Platform,
	Pressable,
	StyleSheet,
	useWindowDimensions,
	View,
	type ViewStyle,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useI18n } from "@/modules/i18n/useI18n";
import { RADII } from "@/theme/metrics";
import { makeStyles, useTheme } from "@/theme/theme";
import { CHROME_SCALE } from "@/theme/type";
import { IconButton } from "@/ui/buttons/IconButton";
import { acceptTap } from "@/ui/buttons/tapGuard";
import { AppText } from "@/ui/text/AppText";
import { SheetHost } from "./sheetHost";

// A browser scrolls a box with hidden overflow to show a focused field, which would lift the sheet off the bottom.
const CLIPPED = { overflow: Platform.OS === "web" ? "clip" : "hidden" } as ViewStyle;

interface Props {
	title: string;
	onClose: () => void;
	children: ReactNode;
}

/** A bottom sheet, open while it is mounted. The Modal gives it the back button, Escape and a screen reader's focus. */
export const Sheet = ({ title, onClose, children }: Props): ReactElement => {
	const styles = useStyles();
	const { t } = useI18n();
	const isFocused = useIsFocused();
	const { footer, onOpenChange } = useContext(SheetHost);
	useEffect(() => {
		onOpenChange(true);
		return () => onOpenChange(false);
	}, [onOpenChange]);
	const { cramped } = useTheme();
	const { top, bottom } = useSafeAreaInsets();
	// Until the sheet has been measured it sets no height, and a list in it would mount every row.
	const maxHeight = useWindowDimensions().height;
	return (
		// A Modal would stay over the next screen, with prices that are no longer kept up.
		<Modal
			visible={isFocused}
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={title}
			onRequestClose={onClose}
		>
			<KeyboardAvoidingView
				behavior="padding"
				onAccessibilityEscape={onClose}
				style={[styles.scrim, { paddingTop: top }]}
			>
				<GestureHandlerRootView style={[styles.column, CLIPPED]}>
					<Pressable
						accessible={false}
						tabIndex={-1}
						aria-hidden
						style={StyleSheet.absoluteFill}
						onPress={({ nativeEvent }) => acceptTap(nativeEvent, null) && onClose()}
					/>
					<BottomSheet
						// A percentage would be of the room above the keyboard, and leave a quarter of that unused.
						snapPoints={[Math.round(maxHeight * (cramped ? 0.92 : 0.75))]}
						enableDynamicSizing={false}
						enablePanDownToClose
						// Otherwise the library adds boxes with hidden overflow of its own.
						detached
						enableOverDrag={false}
						// Only the handle drags it, so that lists inside scroll as they do anywhere.
						enableContentPanningGesture={false}
						accessible={false}
						accessibilityRole={null}
						accessibilityLabel={null}
						backgroundComponent={null}
						handleComponent={() => (
							<View style={styles.head}>
								<View style={styles.grip} />
							</View>
						)}
						onClose={onClose}
					>
						<View style={[styles.body, { maxHeight, paddingBottom: bottom }]} testID="sheet">
							<View style={styles.titleRow}>
								<AppText role="heading" size="title" bold maxScale={CHROME_SCALE} style={styles.title}>
									{title}
								</AppText>
								<IconButton icon="close" label={t("action.close")} testID="sheet-close" onPress={onClose} />
							</View>
							{children}
							{footer}
						</View>
					</BottomSheet>
				</GestureHandlerRootView>
			</KeyboardAvoidingView>
		</Modal>
	);
};

const useStyles = makeStyles(({ colors, width }) => ({
	scrim: { flex: 1, alignItems: "center", backgroundColor: colors.scrim },
	column: { flex: 1, width },
	head: {
		height: 24,
		marginBottom: -1,
		alignItems: "center",
		justifyContent: "center",
		borderTopLeftRadius: RADII.sheet,
		borderTopRightRadius: RADII.sheet,
		backgroundColor: colors.page,
	},
	grip: { width: 36, height: 4, borderRadius: RADII.round, backgroundColor: colors.inactive },
	body: { flex: 1, backgroundColor: colors.page },
	titleRow: { flexDirection: "row", alignItems: "center", paddingLeft: 20, paddingRight: 6 },
	title: { flex: 1 },
}));
