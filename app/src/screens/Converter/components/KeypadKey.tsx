import { isFigureKey, type Key, MARKS, OPERATOR_SIGNS } from "@lira/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Label } from "../../../components/Label";
import { tapLightly } from "../../../modules/haptics";
import { useWords } from "../../../modules/words";
import { RADII } from "../../../theme/metrics";
import { surface, themed } from "../../../theme/theme";
import { CHROME_SCALE } from "../../../theme/type";
import { KeyButton } from "./KeyButton";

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
	name: Key;
	/** How many keys' room it takes. */
	span?: number;
	onPress: (key: Key) => void;
}

export const KeypadKey = ({ name, span = 1, onPress }: Props): ReactElement => {
	const styles = useStyles();
	const { t, language } = useWords();
	const isFigure = isFigureKey(name);
	return (
		<KeyButton
			testID={`key-${name}`}
			aria-label={isDigit(name) ? name : t(`converter.keys.${name}`)}
			style={[styles.key, { flexGrow: span }]}
			onPress={() => {
				tapLightly();
				onPress(name);
			}}
		>
			<View style={[styles.face, !isFigure && styles.operator, name === "equals" && styles.equals]}>
				{name === "back" ? (
					<Icon name="backspace-outline" size={24} tone="accent" />
				) : (
					<Label
						size="amount"
						bold
						selectable={false}
						maxScale={CHROME_SCALE}
						tone={isFigure ? "text" : name === "equals" ? "onFill" : "accent"}
					>
						{name === "point" ? MARKS[language].decimal : (FACES[name] ?? name)}
					</Label>
				)}
			</View>
		</KeyButton>
	);
};

const useStyles = themed((theme) => ({
	key: { flexBasis: 0 },
	face: { ...surface(theme, RADII.row), flex: 1, margin: 3, alignItems: "center", justifyContent: "center" },
	operator: { backgroundColor: theme.colors.accentTint, borderColor: theme.colors.accentTint },
	equals: { backgroundColor: theme.colors.accentFill, borderColor: theme.colors.accentFill },
}));
