import type { I18n } from "@/modules/i18n/useI18n";
import type { AgeNote } from "@/store/prices/selectors";

/** Such as ["Daily bulletin", "3 hours ago"]. Empty when there is nothing to say. */
export const ageLabels = ({ age, ahead, daily, closed, frozen }: AgeNote, { t, ago }: I18n): string[] =>
	[
		daily && t("age.daily"),
		ahead && t("age.ahead"),
		age !== null && ago(age),
		closed && !frozen && t("age.closed"),
	].filter((part) => typeof part === "string");
