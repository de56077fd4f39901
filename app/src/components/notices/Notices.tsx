import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AgeBanner } from "./AgeBanner";
import { StorageNotices } from "./StorageNotices";

interface Props {
	/** Whether the screen shows a price or a result. */
	priced: boolean;
}

/** The warnings at the top of a screen. Only the screen in front has them, so that each stands once. */
export const Notices = ({ priced }: Props): ReactElement | null =>
	useIsFocused() ? (
		<>
			{priced && <AgeBanner />}
			<StorageNotices />
		</>
	) : null;
