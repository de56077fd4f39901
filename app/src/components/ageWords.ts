import type { Words } from "../modules/words";
import type { AgeNote } from "../screens/Markets/modules/selectors";

/** Such as ["Daily bulletin", "3 hours ago"]. Empty when there is nothing to say. */
export const ageWords = ({ age, daily, closed, frozen }: AgeNote, { t, ago }: Words): string[] =>
	[daily && t("age.daily"), age !== null && ago(age), closed && !frozen && t("age.closed")].filter(
		(part) => typeof part === "string",
	);
