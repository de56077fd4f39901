import type { ReactElement } from "react";
import { useAppSelector } from "@/store/hooks";
import type { Select } from "@/store/types";
import { Headline } from "@/ui/text/Headline";

interface Props {
	label: string;
	select: Select<string>;
	unit: string;
}

/** The headline selects its own figure, so that it follows a key ahead of the lesser figures. */
export const GoldResult = ({ select, ...rest }: Props): ReactElement => (
	<Headline size="hero" figure={useAppSelector(select)} testID="gold-result" {...rest} />
);
