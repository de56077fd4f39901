import { createContext } from "react";

/** The instruments that a screen's figures sum up. Its status isn't "Live" while one of their markets is closed. */
export const ShownCodes = createContext<readonly string[]>([]);
