import type { ReactElement } from "react";
import { useWords } from "../modules/words";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { retryStorage, startAfresh } from "../store/storageActions";
import type { StorageTrouble } from "../store/storageSlice";
import type { StoredKey } from "../store/keys";
import { LinkButton } from "./LinkButton";
import { WarningCard } from "./WarningCard";

const TROUBLES: StorageTrouble[] = ["unreadable", "newer", "unsaved", "slow"];

/** One card for each kind of trouble with the device's storage. */
export const StorageNotices = (): (ReactElement | null)[] => {
	const { t } = useWords();
	const dispatch = useAppDispatch();
	const troubles = useAppSelector(({ storage }) => storage);

	return TROUBLES.map((trouble) => {
		const keys = (Object.keys(troubles) as StoredKey[]).filter((key) => troubles[key] === trouble);
		if (keys.length === 0) return null;
		const what = keys.map((key) => t(`storage.keys.${key}`)).join(", ");
		return (
			<WarningCard
				key={trouble}
				role="alert"
				testID="storage-notice"
				icon="save-outline"
				title={t(`storage.${trouble}`, { what })}
			>
				{trouble === "unreadable" && (
					<LinkButton
						title={t("storage.afresh")}
						tone="warning"
						onPress={() => keys.forEach((key) => dispatch(startAfresh(key)))}
					/>
				)}
				{(trouble === "unreadable" || trouble === "unsaved") && (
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
