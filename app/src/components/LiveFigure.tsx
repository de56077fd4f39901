import type { ReactElement } from "react";
import { type Select, useAppSelector } from "../store/hooks";
import { useLiveText } from "../store/useLiveText";
import { useLook } from "../theme/theme";
import { FIGURE_SCALE, fittedSize, TEXT_SIZES, type TextSize } from "../theme/type";
import { Label } from "./Label";

interface Props {
	select: Select<string>;
	size: TextSize;
	room: number;
	testID?: string;
}

/** A figure that follows the keys without rendering what is around it. It shrinks to fit its room. */
export const LiveFigure = ({ select, size, room, testID }: Props): ReactElement => {
	const full = TEXT_SIZES[size] * Math.min(useLook().fontScale, FIGURE_SCALE);
	const fontSize = useAppSelector((state) => fittedSize(select(state), full, room));
	return <Label size={size} bold maxScale={fontSize / TEXT_SIZES[size]} testID={testID} {...useLiveText(select)} />;
};
