import type { ReactElement, ReactNode } from "react";
import { Frame, type FrameProps } from "./Frame";
import { Notices } from "./Notices";
import { Scroller } from "./Scroller";
import { StatusLine } from "./StatusLine";

interface Props extends FrameProps {
	/** Whether it shows a price or a result, and so the status and the age banner. */
	priced?: boolean;
	/** Stays under the part that scrolls. */
	footer?: ReactNode;
}

/** A screen that scrolls as a whole. */
export const Page = ({ priced = false, children, footer, ...header }: Props): ReactElement => (
	<Frame {...header}>
		{priced && <StatusLine />}
		<Scroller>
			<Notices priced={priced} />
			{children}
		</Scroller>
		{footer}
	</Frame>
);
