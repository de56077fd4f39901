import { type Logger, pino } from "pino";
import type { Settings } from "./settings";

const MAX_UNWRITTEN_BYTES = 1_000_000;

const ignore = (): void => undefined;

/** A line that can't be written is dropped. Pino's own destination would try a full disk again for ever. */
export const createLog = (level: Settings["LOG_LEVEL"]): Logger => {
	const { stdout, stderr } = process;
	for (const stream of [stdout, stderr]) stream.off("error", ignore).on("error", ignore);
	return pino(
		{ level, base: null, timestamp: pino.stdTimeFunctions.isoTime },
		{ write: (line) => void (stdout.writableLength < MAX_UNWRITTEN_BYTES && stdout.write(line)) },
	);
};
