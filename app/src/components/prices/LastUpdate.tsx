import type { ReactElement } from "react";
import { formatClock } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { selectLastUpdate, selectNow } from "@/store/prices/selectors";
import { usePrices } from "@/store/prices/usePrices";
import { AppText, type AppTextProps } from "@/ui/text/AppText";

/** The time of the last update, with its date if that isn't today's. */
export const LastUpdate = (props: AppTextProps): ReactElement | null => {
	const { language } = useI18n();
	const time = usePrices((state) => {
		const at = selectLastUpdate(state);
		return at === null ? null : formatClock(at, selectNow(state), language);
	});
	return time === null ? null : <AppText {...props}>{time}</AppText>;
};
