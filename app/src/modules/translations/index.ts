import type { Language } from "@lira/core";
import { createInstance } from "i18next";
import { common } from "./common";
import { converter } from "./converter";
import { prices } from "./prices";

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the keys' type is read from here
const wordsIn = (language: Language) => ({ ...common[language], ...prices[language], converter: converter[language] });

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: ReturnType<typeof wordsIn> };
	}
}

export const i18n = createInstance();

void i18n.init({
	lng: "en",
	resources: { en: { translation: wordsIn("en") }, tr: { translation: wordsIn("tr") } },
	initAsync: false,
	// React shows text as text, so escaping would only garble it.
	interpolation: { escapeValue: false },
});
