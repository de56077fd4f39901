import type { ReactElement } from "react";
import { AppText } from "@/ui/text/AppText";

interface Props {
	text: string;
	/** The field's testID. */
	field?: string;
}

export const FieldProblem = ({ text, field }: Props): ReactElement => (
	<AppText role="alert" size="caption" tone="falling" testID={field && `${field}-problem`}>
		{text}
	</AppText>
);
