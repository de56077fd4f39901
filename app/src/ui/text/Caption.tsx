import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { AppText, type AppTextProps } from "./AppText";

interface Props extends Omit<AppTextProps, "children"> {
	children: string;
}

/** Small capitals, over a field or a column. */
export const Caption = ({ children, style, ...rest }: Props): ReactElement => (
	<AppText size="caps" tone="secondary" bold style={[{ letterSpacing: 0.6 }, style]} {...rest}>
		{useI18n().caps(children)}
	</AppText>
);
