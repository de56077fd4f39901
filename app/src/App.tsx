import type { ReactElement } from "react";
import { Provider } from "react-redux";
import { Translated } from "./modules/Translated";
import { Shell } from "./Shell";
import { store } from "./store";
import { Themed } from "./theme/Themed";

export const App = (): ReactElement => (
	<Provider store={store}>
		<Themed>
			<Translated>
				<Shell />
			</Translated>
		</Themed>
	</Provider>
);
