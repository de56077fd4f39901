import { dailyChange, formatChange, type Message } from "@lira/core";
import { formatShortTime } from "@/modules/i18n/dates";
import type { I18n } from "@/modules/i18n/useI18n";
import type { Notice } from "@/modules/platform/systemNotifications";

export const describeMessage = (message: Message, { t, name, price, level: writeLevel, language }: I18n): Notice => {
	const time = (at: number): string => formatShortTime(at, true, language);
	const notice = (title: string, lines: string[]): Notice => ({
		title,
		body: [...lines, ...(message.sample ? [t("messages.sample")] : [])].join("\n"),
	});

	if (message.kind === "alarm") {
		const { code, direction, level, triggeredAt } = message;
		return notice(t(`messages.${direction}`, { name: name(code), level: writeLevel(level, code) }), [
			t("messages.price", { price: price(message.price, code), time: time(Date.parse(triggeredAt)) }),
		]);
	}

	const { slot, quotes, stale } = message;
	const oldest = Math.min(...quotes.map(({ updatedAt }) => Date.parse(updatedAt)));
	return notice(t("messages.summary", { time: time(Date.parse(slot)) }), [
		...quotes.map(
			(quote) => `${name(quote.code)} ${price(quote.sell, quote.code)} (${formatChange(dailyChange(quote), language)})`,
		),
		...(stale ? [t("messages.old", { time: time(oldest) })] : []),
	]);
};
