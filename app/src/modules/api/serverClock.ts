import { SECOND } from "@lira/core";

/** The server's time at one moment of the phone's clock. Ages are measured from it, so the phone's may be wrong. */
export interface ServerClock {
	serverTime: number;
	deviceTime: number;
	/** The time on the latest reply, believed or not. */
	lastHeard: number;
}

/** Where the steady clock stood when the server's was last read in this run. */
let mark: { deviceTime: number; steadyTime: number } | null = null;

export const serverNow = (clock: ServerClock | null): number => {
	if (!clock) return Date.now();
	// The phone's clock can be set back, and the steady one stops while the phone sleeps. The larger hides no age.
	const steadily = mark?.deviceTime === clock.deviceTime ? performance.now() - mark.steadyTime : 0;
	return clock.serverTime + Math.max(0, Date.now() - clock.deviceTime, steadily);
};

/** The server's time by a reply's Date header, plus the Age that a proxy has kept it for. NaN without one. */
export const timeOnReply = (headers: Record<string, unknown>): number =>
	Date.parse(String(headers.date)) + (Number(headers.age) || 0) * SECOND;

/** A cache that replays a reply repeats its time too, so only a time that has moved on is believed. */
export const syncClock = (clock: ServerClock | null, replyTime: number): ServerClock | null => {
	if (Number.isNaN(replyTime)) return clock;
	if (clock && replyTime <= clock.lastHeard) return { ...clock, lastHeard: replyTime };
	mark = { deviceTime: Date.now(), steadyTime: performance.now() };
	return { serverTime: replyTime, deviceTime: mark.deviceTime, lastHeard: replyTime };
};
