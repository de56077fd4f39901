import type { ReactElement } from "react";
import { Provider } from "react-redux";
import { store } from "@/store";
import { AppColumn } from "./AppColumn";
import { LanguageProvider } from "./LanguageProvider";
import { StartupGate } from "./StartupGate";
import { ThemeProvider } from "./ThemeProvider";

export const App = (): ReactElement => (
	<Provider store={store}>
		<StartupGate>
			<ThemeProvider>
				<LanguageProvider>
					<AppColumn />
				</LanguageProvider>
			</ThemeProvider>
		</StartupGate>
	</Provider>
);
