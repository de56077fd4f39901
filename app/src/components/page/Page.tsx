import type { ReactElement, ReactNode } from "react";
import { StorageNotices } from "@/components/notices/StorageNotices";
import { StatusLine } from "@/components/prices/StatusLine";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";

interface Props extends ScreenFrameProps {
	/** Whether it shows a price or a result, and so the status and the age banner. */
	priced?: boolean;
	/** Stays under the part that scrolls. */
	footer?: ReactNode;
}

/** A screen that scrolls as a whole. */
export const Page = ({ priced = false, children, footer, ...header }: Props): ReactElement => (
	<ScreenFrame {...header}>
		{priced && <StatusLine />}
		<ScrollArea>
			<StorageNotices />
			{children}
		</ScrollArea>
		{footer}
	</ScreenFrame>
);
