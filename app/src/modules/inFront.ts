import { createContext, useContext } from "react";

export const InFrontScope = createContext(true);

/** Whether the screen around a component is the one in front. Unlike useIsFocused, it also works in the opening view. */
export const useInFront = (): boolean => useContext(InFrontScope);
