import type { ReactElement } from "react";
import { useAppSelector } from "@/store/hooks";
import type { Select } from "@/store/types";
import { FIGURE_SCALE, type TextSize } from "@/theme/type";
import { AppText } from "@/ui/text/AppText";

interface Props {
	select: Select<string>;
	size: TextSize;
	room: number;
	testID?: string;
}

/** A figure that selects its own text, so that a key renders it and nothing around it. It shrinks to fit its room. */
export const StoreFigure = ({ select, size, room, testID }: Props): ReactElement => (
	<AppText size={size} bold maxScale={FIGURE_SCALE} fit={room} testID={testID}>
		{useAppSelector(select)}
	</AppText>
);
