import { flushSync } from "react-dom";

/**
 * Renders an update before the script has ended. A browser keeps the compiled form only of the code that has run by
 * then, and would otherwise compile the opening view afresh at every start.
 */
export const atOnce = (update: () => void): void => flushSync(update);
