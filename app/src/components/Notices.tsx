import type { ReactElement } from "react";
import { useInFront } from "../modules/inFront";
import { AgeBanner } from "./AgeBanner";
import { StorageNotices } from "./StorageNotices";

interface Props {
	/** Whether the screen shows a price or a result. */
	priced: boolean;
}

/** The warnings at the top of a screen. Only the screen in front has them, so that each stands once. */
export const Notices = ({ priced }: Props): ReactElement | null =>
	useInFront() ? (
		<>
			{priced && <AgeBanner />}
			<StorageNotices />
		</>
	) : null;
