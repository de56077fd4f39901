import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { InFrontScope } from "../modules/inFront";

interface Props {
	children: ReactNode;
}

export const ScreenScope = ({ children }: Props): ReactElement => (
	<InFrontScope value={useIsFocused()}>{children}</InFrontScope>
);
