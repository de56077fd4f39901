import type { ReactElement } from "react";
import { Label, type LabelProps } from "./Label";

interface Props extends LabelProps {
	warning?: boolean;
}

/** Small print beside a figure or a field. */
export const Note = ({ warning, ...rest }: Props): ReactElement => (
	<Label size="caption" tone={warning ? "warning" : "secondary"} {...rest} />
);
