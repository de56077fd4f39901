import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { Platform } from "react-native";
import type { ScreenParams, TabName } from "@/modules/navigation/params";
import { ScreenLayout } from "./ScreenLayout";
import { SCREENS, screensOf } from "./stacks";

const Stack = createNativeStackNavigator<ScreenParams>();

// In a browser, a card takes the screen under it out of the layout, and a list there would lose its place.
const PRESENTATION = Platform.OS === "web" ? "transparentModal" : "card";

interface Props {
	route: { name: TabName };
}

/** One tab's stack. Each screen draws the shared PageHeader itself. */
export const TabStack = ({ route }: Props): ReactElement => (
	<Stack.Navigator
		screenOptions={{ headerShown: false, presentation: PRESENTATION }}
		screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
	>
		{screensOf(route.name).map((name) => (
			<Stack.Screen key={name} name={name} getComponent={SCREENS[name] as () => ComponentType} />
		))}
	</Stack.Navigator>
);
