import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { pickFile } from "@/modules/platform/pickFile";
import { shareFile } from "@/modules/platform/shareFile";
import {
	BACKED_UP,
	type Backup,
	type BackupProblem,
	MAX_BACKUP_BYTES,
	readBackup,
	writeBackup,
} from "@/store/backup/backupFile";
import { backupNoted } from "@/store/holdings/holdingsSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIsUsable } from "@/store/persistence/selectors";
import { selectNow } from "@/store/prices/selectors";
import { useToday } from "@/store/prices/useToday";
import type { AppState } from "@/store/rootReducer";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { Note } from "@/ui/text/Note";
import { RestoreSheet } from "./RestoreSheet";
import { SettingCard } from "./SettingCard";

type Problem = BackupProblem | "notSaved" | "notRead" | "notOpen";

/** A backup of data that hasn't been read would be empty, and a restore over it wouldn't be saved. */
const selectIsOpen = (state: AppState): boolean => BACKED_UP.every((key) => selectIsUsable(state, key));

export const BackupCard = (): ReactElement => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const isOpen = useAppSelector(selectIsOpen);
	const isNoted = useAppSelector(({ holdings }) => holdings.knowsOfBackup);
	const [wasShared, setShared] = useState(false);
	const today = useToday();
	const [problem, setProblem] = useState<Problem | null>(null);
	const [backup, setBackup] = useState<Backup | null>(null);

	const save = async (): Promise<void> => {
		const text = dispatch((_dispatch, getState) => writeBackup(getState(), selectNow(getState())));
		if (await shareFile(`${t("appName")} ${today}`, "json", text)) dispatch(backupNoted());
		else setShared(true);
	};
	const pick = async (): Promise<void> => {
		const file = await pickFile();
		if (!file) return;
		const read = file.size > MAX_BACKUP_BYTES ? "tooLarge" : readBackup(await file.read());
		if (typeof read === "string") setProblem(read);
		else setBackup(read);
	};
	const attempt = (step: () => Promise<void>, failure: Problem): void => {
		setProblem(isOpen ? null : "notOpen");
		if (isOpen) step().catch(() => setProblem(failure));
	};

	return (
		<SettingCard icon="save" title={t("backup.title")}>
			{problem ? (
				<Note warning bold size="small" role="alert" testID="backup-problem">
					{t(`backup.problems.${problem}`)}
				</Note>
			) : (
				<Note>{t("backup.hint")}</Note>
			)}
			<View>
				<LinkButton
					once
					icon="share-outline"
					title={t("backup.save")}
					testID="backup-save"
					onPress={() => attempt(save, "notSaved")}
				/>
				<LinkButton
					once
					icon="folder-open-outline"
					title={t("backup.restore")}
					testID="backup-restore"
					onPress={() => attempt(pick, "notRead")}
				/>
				{wasShared && !isNoted && (
					<LinkButton
						icon="checkmark"
						title={t("backup.kept")}
						testID="backup-kept"
						onPress={() => dispatch(backupNoted())}
					/>
				)}
			</View>
			{backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
		</SettingCard>
	);
};
