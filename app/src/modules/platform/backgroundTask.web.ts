import type * as Phone from "./backgroundTask";

// A browser runs nothing for a page that is closed.

export const defineBackgroundTask: typeof Phone.defineBackgroundTask = () => undefined;
export const setBackgroundTask: typeof Phone.setBackgroundTask = async () => undefined;
