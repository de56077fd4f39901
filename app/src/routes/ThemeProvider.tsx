import { type ReactElement, type ReactNode, useEffect } from "react";
import { Appearance, useColorScheme, useWindowDimensions } from "react-native";
import { useAppSelector } from "@/store/hooks";
import { DARK, LIGHT } from "@/theme/colors";
import { buildTheme, ThemeContext } from "@/theme/theme";
import { useFontScale } from "@/theme/useFontScale";

interface Props {
	children: ReactNode;
}

export const ThemeProvider = ({ children }: Props): ReactElement => {
	const chosen = useAppSelector(({ settings }) => settings.theme);
	const system = useColorScheme();
	const { width } = useWindowDimensions();
	const fontScale = useFontScale();
	const dark = (chosen === "system" ? system : chosen) === "dark";

	// The keyboard and the date picker follow the app's choice too. The web has no such call.
	useEffect(() => Appearance.setColorScheme?.(chosen === "system" ? "unspecified" : chosen), [chosen]);

	return <ThemeContext value={buildTheme(dark ? DARK : LIGHT, width, fontScale)}>{children}</ThemeContext>;
};
