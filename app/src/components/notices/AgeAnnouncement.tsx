import { type ReactElement, useState } from "react";
import { Announcement } from "@/ui/text/Announcement";
import { useAgeWarning } from "./useAgeWarning";

/** A screen reader hears the banner once, when it appears: not on each screen, and not as its age counts on. */
export const AgeAnnouncement = (): ReactElement => {
	const warning = useAgeWarning();
	const current = warning && !warning.passing ? `${warning.cause}. ${warning.text}` : "";
	const [said, setSaid] = useState("");
	if (Boolean(current) !== Boolean(said)) setSaid(current);
	return <Announcement text={said} testID="age-announcement" />;
};
