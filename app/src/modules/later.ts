import { createContext, useContext } from "react";
import type * as laterParts from "../routes/laterParts";

// All that the opening view can do without is one piece of code that loads behind it. It is one piece because the
// bundler would load whatever several pieces share before the opening view.

export type LaterParts = typeof laterParts;
const RETRY_AFTER = 3000;

const pause = (milliseconds: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, milliseconds));

export const afterNextFrame = (): Promise<void> => new Promise(requestAnimationFrame).then(() => pause(0));

export const loadLaterParts = (): Promise<LaterParts> =>
	import("../routes/laterParts").catch((error: unknown) => {
		// Only a download that failed is worth another try.
		if (error instanceof Error && error.name === "AsyncRequireError") return pause(RETRY_AFTER).then(loadLaterParts);
		throw error;
	});

export const LaterScope = createContext<LaterParts | undefined>(undefined);

export const useLaterParts = (): LaterParts | undefined => useContext(LaterScope);
