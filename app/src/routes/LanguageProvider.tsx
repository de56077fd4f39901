import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { translator } from "@/modules/i18n/translations";
import { createI18n, I18nContext } from "@/modules/i18n/useI18n";
import { useAppSelector } from "@/store/hooks";
import { selectLanguage } from "@/store/settings/settingsSlice";

interface Props {
	children: ReactNode;
}

export const LanguageProvider = ({ children }: Props): ReactElement => {
	const language = useAppSelector(selectLanguage);
	const { t } = useTranslation("translation", { i18n: translator, lng: language, useSuspense: false });

	useEffect(() => {
		if (Platform.OS === "web") document.documentElement.lang = language;
	}, [language]);

	return <I18nContext value={createI18n(language, t)}>{children}</I18nContext>;
};
