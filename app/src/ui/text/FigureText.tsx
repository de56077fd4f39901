import type { ReactElement } from "react";
import { useTheme } from "@/theme/theme";
import { fittedSize, TEXT_SIZES, textWidth } from "@/theme/type";
import { AppText, type AppTextProps } from "./AppText";

interface Props extends Omit<AppTextProps, "children" | "fit" | "maxScale"> {
	children: string;
	/** Its width, if that is less than a card's. */
	room?: number;
}

/** Text with figures in it. It wraps at its spaces, and shrinks only as far as keeps each figure whole. */
export const FigureText = ({ children, room, size = "small", ...rest }: Props): ReactElement => {
	const { innerWidth, fontScale } = useTheme();
	const width = room ?? innerWidth;
	const fontSize = Math.min(
		...children.split(/[ \n]/).map((word) => fittedSize(word, TEXT_SIZES[size] * fontScale, width)),
	);
	// Left to itself, a line may break between the sign and the % of Turkish's "(−%1,25)".
	const text = textWidth(children, fontSize) > width ? children.replace(" (", "\n(") : children;
	return (
		<AppText size={size} maxScale={fontSize / TEXT_SIZES[size]} {...rest}>
			{text}
		</AppText>
	);
};
