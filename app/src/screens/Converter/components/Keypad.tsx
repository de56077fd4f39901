import type { Key } from "@lira/core";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useRef } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useI18n } from "@/modules/i18n/useI18n";
import { tapLightly } from "@/modules/platform/haptics";
import { useAppDispatch } from "@/store/hooks";
import { GUTTER, TARGET } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { keyPressed } from "../modules/actions";
import { KEY_PLACES, KEY_ROWS } from "../modules/keyGrid";
import { useKeyTouches } from "../modules/useKeyTouches";
import { usePhysicalKeys } from "../modules/usePhysicalKeys";
import { KeypadKey } from "./KeypadKey";

const TALLEST_KEY = 72;
/** What the rest of the converter takes at the usual text size. */
const REST_OF_SCREEN = 520;

interface Props {
	afterKey: () => void;
}

/** The keys on screen, and a computer's keyboard with them. */
export const Keypad = ({ afterKey }: Props): ReactElement => {
	const dispatch = useAppDispatch();
	const view = useRef<View>(null);
	usePhysicalKeys(useIsFocused(), afterKey);
	const press = (key: Key): void => {
		tapLightly();
		dispatch(keyPressed(key));
		afterKey();
	};
	const [down, touchHandlers] = useKeyTouches(view, press);

	const { top, bottom } = useSafeAreaInsets();
	// Its height comes from the window alone, so that no key moves under a finger when a figure or a remark takes a line.
	const spare = useWindowDimensions().height - top - bottom - REST_OF_SCREEN * useTheme().fontScale;
	const height = Math.min(Math.max(spare, KEY_ROWS * TARGET), KEY_ROWS * TALLEST_KEY);
	return (
		<View
			ref={view}
			role="group"
			aria-label={useI18n().t("converter.keypad")}
			testID="keypad"
			style={[styles.keypad, { height }]}
			{...touchHandlers}
		>
			{KEY_PLACES.map((place) => (
				<KeypadKey key={place.key} place={place} down={down.includes(place.key)} onPress={press} />
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	// A browser would take two thumbs for a pinch.
	keypad: { marginHorizontal: GUTTER - 3, ...Platform.select({ web: { touchAction: "none" } }) },
});
