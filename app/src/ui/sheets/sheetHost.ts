import { createContext, type ReactNode } from "react";

interface Host {
	/** Stands under a sheet's content, since the sheet covers the screen's own. */
	footer: ReactNode;
	onOpenChange: (isOpen: boolean) => void;
}

export const SheetHost = createContext<Host>({ footer: null, onOpenChange: () => undefined });
