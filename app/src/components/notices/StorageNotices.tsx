import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import type { StoredKey } from "@/store/persistence/keys";
import { retryStorage, startAfresh } from "@/store/persistence/storageActions";
import type { StorageProblem } from "@/store/persistence/storageSlice";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { WarningCard } from "@/ui/layout/WarningCard";

const PROBLEMS: StorageProblem[] = ["unreadable", "newer", "unsaved", "damaged", "slow"];

/** One card for each kind of problem with the device's storage. */
export const StorageNotices = (): (ReactElement | null)[] => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const problems = useAppSelector(({ storage }) => storage);

	// Only on the screen in front, so that each stands once.
	if (!useIsFocused()) return [];
	return PROBLEMS.map((problem) => {
		const keys = (Object.keys(problems) as StoredKey[]).filter((key) => problems[key] === problem);
		if (keys.length === 0) return null;
		const what = keys.map((key) => t(`storage.keys.${key}`)).join(", ");
		return (
			<WarningCard
				key={problem}
				role="alert"
				testID="storage-notice"
				icon="save-outline"
				title={t(`storage.${problem}`, { what })}
			>
				{(problem === "unreadable" || problem === "damaged") && (
					<LinkButton
						title={t(problem === "damaged" ? "storage.goOn" : "storage.afresh")}
						tone="warning"
						onPress={() => keys.forEach((key) => dispatch(startAfresh(key)))}
					/>
				)}
				{(problem === "unreadable" || problem === "unsaved") && (
					<LinkButton
						title={t("action.retry")}
						tone="warning"
						onPress={() => keys.forEach((key) => dispatch(retryStorage(key)))}
					/>
				)}
			</WarningCard>
		);
	});
};
