import { MINUTE, SECOND } from "@lira/core";

/** The server's time at one moment of the phone's clock. Ages are measured from it, so the phone's may be wrong. */
export interface ServerClock {
	serverTime: number;
	deviceTime: number;
	/** The time on the latest reply, believed or not. */
	lastHeard: number;
	/** The phone's clock has gone back since that reply, so more time may have passed than is known. */
	wasSetBack?: boolean;
}

/** Where the steady clock stood when the server's was last read in this run. */
let mark: { deviceTime: number; steadyTime: number } | null = null;

export const serverNow = (clock: ServerClock | null): number => {
	if (!clock) return Date.now();
	// The phone's clock can be set back, and the steady one stops while the phone sleeps. The larger hides no age.
	const steadily = mark?.deviceTime === clock.deviceTime ? performance.now() - mark.steadyTime : 0;
	return clock.serverTime + Math.max(0, Date.now() - clock.deviceTime, steadily);
};

const setTo = (serverTime: number, lastHeard: number): ServerClock => {
	mark = { deviceTime: Date.now(), steadyTime: performance.now() };
	return { serverTime, deviceTime: mark.deviceTime, lastHeard };
};

/** Longer than from one poll to the next, so that it happens only while no replies come. */
const CARRY_AFTER = 75 * SECOND;

/** The clock moved on to now, so that no restart finds an earlier time saved. Null while it is recent enough. */
export const carryForward = (clock: ServerClock): ServerClock | null => {
	const now = serverNow(clock);
	const isSetBack = clock.serverTime + Date.now() - clock.deviceTime < now - MINUTE;
	if (!isSetBack && now - clock.serverTime < CARRY_AFTER) return null;
	return { ...setTo(now, clock.lastHeard), wasSetBack: isSetBack || clock.wasSetBack };
};

/** The server's time by a reply's Date header, plus the Age that a proxy has kept it for. NaN without one. */
export const timeOnReply = (headers: Record<string, unknown>): number =>
	Date.parse(String(headers.date)) + (Number(headers.age) || 0) * SECOND;

/** A cache that replays a reply repeats its time too, so only a time that has moved on is believed. */
export const syncClock = (clock: ServerClock | null, replyTime: number): ServerClock | null => {
	if (Number.isNaN(replyTime)) return clock;
	if (clock && replyTime <= clock.lastHeard) return { ...clock, lastHeard: replyTime };
	return setTo(replyTime, replyTime);
};
