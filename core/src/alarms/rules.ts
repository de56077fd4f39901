import type { Alarm, Direction } from "../api/alarms";
import { Exact, type ExactLike } from "../numbers/exact";

/** Whether a sell price has reached an alarm's level. A price equal to the level meets both directions. */
export const isAlarmMet = (
	{ direction, level }: { direction: Direction; level: ExactLike },
	sell: ExactLike,
): boolean => {
	const order = Exact.of(sell).compare(level);
	return direction === "above" ? order >= 0 : order <= 0;
};

/** The alarms that a downgrade turns off: the enabled ones past the oldest `limit`. */
export const alarmsOverLimit = (alarms: readonly Alarm[], limit: number): Alarm[] =>
	alarms
		.filter(({ enabled }) => enabled)
		.sort((one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt))
		.slice(limit);

type Condition = Pick<Alarm, "code" | "direction" | "level">;

export const isSameCondition = (one: Condition, other: Condition): boolean =>
	one.code === other.code && one.direction === other.direction && one.level === other.level;
