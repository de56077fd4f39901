import type { ReactElement } from "react";
import type { DrawingProps } from "./Drawing";

/** As an image, a drawing is one element and its ids can't clash with another copy's. */
export const Drawing = ({ svg, size }: DrawingProps): ReactElement => (
	<img alt="" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} width={size} height={size} draggable={false} />
);
