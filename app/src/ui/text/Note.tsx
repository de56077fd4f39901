import type { ReactElement } from "react";
import { AppText, type AppTextProps } from "./AppText";

interface Props extends AppTextProps {
	warning?: boolean;
}

/** Small print beside a figure or a field. */
export const Note = ({ warning, ...rest }: Props): ReactElement => (
	<AppText size="caption" tone={warning ? "warning" : "secondary"} {...rest} />
);
