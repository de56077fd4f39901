import { useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { Platform } from "react-native";
import { Pausable } from "../store/Pausable";
import type { ScreenParams, TabName } from "./params";
import { ScreenScope } from "./ScreenScope";
import { SCREENS, screensOf } from "./stacks";

const Stack = createNativeStackNavigator<ScreenParams>();

// In a browser, a card takes the screen under it out of the layout, and a list there would lose its place.
const PRESENTATION = Platform.OS === "web" ? "transparentModal" : "card";

interface Props {
	route: { name: TabName };
}

/** One tab's stack. Each screen draws the shared PageHeader itself. */
export const TabStack = ({ route }: Props): ReactElement => (
	// A tab that is behind can't be seen, so neither a key nor a poll should pay for it.
	<Pausable paused={!useIsFocused()}>
		<Stack.Navigator
			screenOptions={{ headerShown: false, presentation: PRESENTATION }}
			screenLayout={({ children }) => <ScreenScope>{children}</ScreenScope>}
		>
			{screensOf(route.name).map((name) => (
				<Stack.Screen key={name} name={name} component={SCREENS[name] as ComponentType} />
			))}
		</Stack.Navigator>
	</Pausable>
);
