import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { selectLanguage } from "../screens/Settings/modules/settings";
import { useAppSelector } from "../store/hooks";
import { i18n } from "./translations";
import { buildWords, WordsScope } from "./words";

interface Props {
	children: ReactNode;
}

export const Translated = ({ children }: Props): ReactElement => {
	const language = useAppSelector(selectLanguage);
	const { t } = useTranslation("translation", { i18n, lng: language, useSuspense: false });

	useEffect(() => {
		if (Platform.OS === "web") document.documentElement.lang = language;
	}, [language]);

	return <WordsScope value={buildWords(language, t)}>{children}</WordsScope>;
};
