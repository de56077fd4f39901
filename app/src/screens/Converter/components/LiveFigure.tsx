import type { ReactElement } from "react";
import { Label } from "../../../components/Label";
import type { AppState } from "../../../store/createStore";
import { useAppSelector } from "../../../store/hooks";
import { useLook } from "../../../theme/theme";
import { fittedSize, TEXT_SIZES, type TextSize } from "../../../theme/type";
import { FIGURE_SCALE } from "../modules/figureOf";

interface Props {
	select: (state: AppState) => string;
	size: TextSize;
	room: number;
	testID: string;
}

const Digits = ({ select }: Pick<Props, "select">): string => useAppSelector(select);

/** A figure that follows the keys. A key renders its digits alone, unless they must shrink to fit. */
export const LiveFigure = ({ select, size, room, testID }: Props): ReactElement => {
	const full = TEXT_SIZES[size] * Math.min(useLook().fontScale, FIGURE_SCALE);
	const fontSize = useAppSelector((state) => fittedSize(select(state), full, room));
	return (
		<Label size={size} bold maxScale={fontSize / TEXT_SIZES[size]} testID={testID}>
			<Digits select={select} />
		</Label>
	);
};
