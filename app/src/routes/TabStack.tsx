import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import type { ScreenParams, TabName } from "./params";
import { ScreenScope } from "./ScreenScope";
import { SCREENS, screensOf } from "./stacks";

const Stack = createNativeStackNavigator<ScreenParams>();

interface Props {
	route: { name: TabName };
}

/** One tab's stack. Each screen draws the shared PageHeader itself. */
export const TabStack = ({ route }: Props): ReactElement => (
	<Stack.Navigator
		screenOptions={{ headerShown: false }}
		screenLayout={({ children }) => <ScreenScope>{children}</ScreenScope>}
	>
		{screensOf(route.name).map((name) => (
			<Stack.Screen key={name} name={name} component={SCREENS[name] as ComponentType} />
		))}
	</Stack.Navigator>
);
