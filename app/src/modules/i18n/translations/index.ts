import type { Language } from "@lira/core";
import { createInstance } from "i18next";
import { analysis } from "./analysis";
import { backup } from "./backup";
import { common } from "./common";
import { converter } from "./converter";
import { gold } from "./gold";
import { personal } from "./personal";
import { prices } from "./prices";

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the keys' type is read from here
const resourcesOf = (language: Language) => ({
	...common[language],
	...prices[language],
	...analysis[language],
	...personal[language],
	converter: converter[language],
	gold: gold[language],
	backup: backup[language],
});

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: ReturnType<typeof resourcesOf> };
	}
}

export const translator = createInstance();

void translator.init({
	lng: "en",
	resources: { en: { translation: resourcesOf("en") }, tr: { translation: resourcesOf("tr") } },
	initAsync: false,
	// React shows text as text, so escaping would only garble it.
	interpolation: { escapeValue: false },
});
