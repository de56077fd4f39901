import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { Tap } from "../../../components/Tap";

export interface KeyButtonProps extends Pick<ViewProps, "testID" | "aria-label" | "style" | "children"> {
	onPress: () => void;
}

export const KeyButton = (props: KeyButtonProps): ReactElement => <Tap {...props} />;
