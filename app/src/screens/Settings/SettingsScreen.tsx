import { LANGUAGES, SIDES } from "@lira/core";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { PermissionBanner } from "@/components/notices/PermissionBanner";
import { Page } from "@/components/page/Page";
import { PlanStatus } from "@/components/plan/PlanStatus";
import { usePurchaseFlow } from "@/components/plan/usePurchaseFlow";
import { useI18n } from "@/modules/i18n/useI18n";
import type { ScreenProps } from "@/modules/navigation/params";
import { summaryTurned } from "@/store/alarms/alarmsSlice";
import { askPermission } from "@/store/alarms/messages";
import { restorePurchases } from "@/store/entitlement/purchases";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { settingsChanged, THEME_CHOICES } from "@/store/settings/settingsSlice";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { Segments } from "@/ui/buttons/Segments";
import { Toggle } from "@/ui/buttons/Toggle";
import { Disclaimer } from "@/ui/text/Disclaimer";
import { Note } from "@/ui/text/Note";
import { BackupCard } from "./components/BackupCard";
import { SettingCard } from "./components/SettingCard";

export const SettingsScreen = ({ navigation }: ScreenProps<"Settings">): ReactElement => {
	const { t, language } = useI18n();
	const dispatch = useAppDispatch();
	const { theme, priceBasis } = useAppSelector(({ settings }) => settings);
	const { summaryOn, summaryQueued } = useAppSelector(({ alarms }) => alarms);
	const { busy, outcome, run } = usePurchaseFlow();

	const turnSummary = (on: boolean): void => {
		dispatch(summaryTurned(on));
		if (on) void dispatch(askPermission());
	};

	return (
		<Page back title={t("settings.title")}>
			<PermissionBanner />
			<SettingCard icon="contrast" title={t("settings.theme")}>
				<Segments
					label={t("settings.theme")}
					values={THEME_CHOICES}
					value={theme}
					titleOf={(each) => t(`settings.themes.${each}`)}
					onChange={(each) => dispatch(settingsChanged({ theme: each }))}
					testID="theme"
				/>
			</SettingCard>
			<SettingCard icon="language" title={t("settings.language")}>
				<Segments
					label={t("settings.language")}
					values={LANGUAGES}
					value={language}
					titleOf={(each) => t(`settings.languages.${each}`)}
					onChange={(each) => dispatch(settingsChanged({ language: each }))}
					testID="language"
				/>
			</SettingCard>
			<BackupCard />
			<SettingCard icon="pricetags" title={t("settings.basis")}>
				<Segments
					label={t("settings.basis")}
					values={SIDES}
					value={priceBasis}
					titleOf={(each) => t(`side.${each}`)}
					onChange={(each) => dispatch(settingsChanged({ priceBasis: each }))}
					testID="basis"
				/>
			</SettingCard>
			<SettingCard
				icon="newspaper"
				title={t("settings.summary")}
				beside={<Toggle label={t("settings.summary")} on={summaryOn} onChange={turnSummary} testID="summary-toggle" />}
			>
				<Note>{t("settings.summaryHint")}</Note>
				{summaryQueued && (
					<Note warning testID="summary-queued">
						{t("settings.summaryQueued")}
					</Note>
				)}
			</SettingCard>
			<SettingCard icon="star" title={t("pro.title")}>
				<PlanStatus />
				<LinkButton
					icon="arrow-forward-circle-outline"
					title={t("pro.pitch")}
					testID="settings-pro"
					onPress={() => navigation.navigate("Paywall")}
				/>
				<LinkButton
					icon="refresh"
					title={t("pro.restore")}
					testID="settings-restore"
					disabled={busy}
					onPress={() => run(restorePurchases())}
				/>
				{outcome !== "" && <Note role="status">{outcome}</Note>}
			</SettingCard>
			<Note align="center">{t("settings.version", { version: Constants.expoConfig?.version })}</Note>
			<Disclaimer />
		</Page>
	);
};
