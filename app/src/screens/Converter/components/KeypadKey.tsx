import { isFigureKey, type Key, MARKS, OPERATOR_SIGNS } from "@lira/core";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { PRESSED_OPACITY, RADII } from "@/theme/metrics";
import { makeStyles, surface } from "@/theme/theme";
import { CHROME_SCALE } from "@/theme/type";
import { Touchable } from "@/ui/buttons/Touchable";
import { AppText } from "@/ui/text/AppText";
import { Icon } from "@/ui/text/Icon";
import { KEYPAD, type KeyPlace } from "../modules/keyGrid";

const FACES: Partial<Record<Key, string>> = {
	plus: OPERATOR_SIGNS["+"],
	minus: OPERATOR_SIGNS["-"],
	times: OPERATOR_SIGNS["*"],
	divide: OPERATOR_SIGNS["/"],
	clear: "C",
	equals: "=",
};

const isDigit = (key: Key): key is Extract<Key, `${number}`> => key.length === 1;

interface Props {
	place: KeyPlace;
	/** A finger is on it. */
	down: boolean;
	onPress: (key: Key) => void;
}

const percent = (share: number): `${number}%` => `${share * 100}%`;

export const KeypadKey = memo(function KeypadKey({ place, down, onPress }: Props): ReactElement {
	const styles = useStyles();
	const { t, language } = useI18n();
	const { key: name, left, top, right, bottom } = place;
	const frame = { left: percent(left), top: percent(top), width: percent(right - left), height: percent(bottom - top) };
	const isFigure = isFigureKey(name);
	return (
		<Touchable
			testID={`key-${name}`}
			aria-label={isDigit(name) ? name : t(`converter.keys.${name}`)}
			style={[styles.key, frame, down && styles.down]}
			tapGroup={KEYPAD}
			onPress={() => onPress(name)}
		>
			<View style={[styles.face, !isFigure && styles.operator, name === "equals" && styles.equals]}>
				{name === "back" ? (
					<Icon name="backspace-outline" size={24} tone="accent" />
				) : (
					<AppText
						size="amount"
						bold
						selectable={false}
						maxScale={CHROME_SCALE}
						tone={isFigure ? "text" : name === "equals" ? "onFill" : "accent"}
					>
						{name === "point" ? MARKS[language].decimal : (FACES[name] ?? name)}
					</AppText>
				)}
			</View>
		</Touchable>
	);
});

const useStyles = makeStyles((theme) => ({
	key: { position: "absolute" },
	down: { opacity: PRESSED_OPACITY },
	face: { ...surface(theme, RADII.row), flex: 1, margin: 3, alignItems: "center", justifyContent: "center" },
	operator: { backgroundColor: theme.colors.accentTint, borderColor: theme.colors.accentTint },
	equals: { backgroundColor: theme.colors.accentFill, borderColor: theme.colors.accentFill },
}));
