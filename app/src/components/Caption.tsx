import type { ReactElement } from "react";
import { useWords } from "../modules/words";
import { Label, type LabelProps } from "./Label";

interface Props extends Omit<LabelProps, "children"> {
	children: string;
}

/** Small capitals, over a field or a column. */
export const Caption = ({ children, style, ...rest }: Props): ReactElement => (
	<Label size="caps" tone="secondary" bold style={[{ letterSpacing: 0.6 }, style]} {...rest}>
		{useWords().caps(children)}
	</Label>
);
