import type { Store } from "@reduxjs/toolkit";
import { type ReactElement, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Provider } from "react-redux";
import { atOnce } from "./modules/atOnce";
import { afterNextFrame, type LaterParts, LaterScope, loadLaterParts } from "./modules/later";
import { keepAppForOffline } from "./modules/serviceWorker";
import { Translated } from "./modules/Translated";
import { Shell } from "./Shell";
import { openGlimpse } from "./store/glimpse";
import { loadOpeningFonts } from "./theme/openingFonts";
import { Themed } from "./theme/Themed";

interface Stage {
	store: Store;
	later?: LaterParts;
}

/** It opens in two stages: the saved prices alone, and then everything. */
const open = async (show: (stage: Stage) => void): Promise<void> => {
	const [glimpse] = await Promise.all([openGlimpse(), loadOpeningFonts()]);
	atOnce(() => show({ store: glimpse }));
	await afterNextFrame();
	const later = await loadLaterParts();
	void later.loadFonts();
	show({ store: await later.openStore(), later });
	keepAppForOffline();
};

export const App = (): ReactElement | null => {
	const [stage, setStage] = useState<Stage | null>(null);
	useEffect(() => void open(setStage), []);
	if (!stage) return null;

	// Damaged data may break the first stage, which shows it unchecked. The second then says what is wrong.
	const onlyFirstStage = ({ error }: { error: unknown }): null => {
		if (stage.later) throw error;
		return null;
	};

	return (
		<ErrorBoundary fallbackRender={onlyFirstStage} resetKeys={[stage]}>
			<Provider store={stage.store}>
				<LaterScope value={stage.later}>
					<Themed>
						<Translated>
							<Shell />
						</Translated>
					</Themed>
				</LaterScope>
			</Provider>
		</ErrorBoundary>
	);
};
