import type { ReactElement } from "react";
import { Label } from "./Label";

interface Props {
	text: string;
	/** The field's testID. */
	field?: string;
}

export const FieldProblem = ({ text, field }: Props): ReactElement => (
	<Label role="alert" size="caption" tone="falling" testID={field && `${field}-problem`}>
		{text}
	</Label>
);
