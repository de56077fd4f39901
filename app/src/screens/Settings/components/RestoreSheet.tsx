import type { GoldLine, GoldList } from "@lira/core";
import { type ReactElement, useState } from "react";
import { useStore } from "react-redux";
import { formatDateTime } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { selectAlreadyMet } from "@/store/alarms/selectors";
import type { Backup } from "@/store/backup/backupFile";
import { newEntries, overflowOf } from "@/store/backup/newEntries";
import { restoreBackup } from "@/store/backup/restoreBackup";
import { listsOf } from "@/store/gold/selectors";
import { useAppDispatch } from "@/store/hooks";
import type { AppState } from "@/store/rootReducer";
import { selectLanguage } from "@/store/settings/settingsSlice";
import { MainButton } from "@/ui/buttons/MainButton";
import { Card } from "@/ui/layout/Card";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { Sheet } from "@/ui/sheets/Sheet";
import { FigureRow } from "@/ui/text/FigureRow";
import { Note } from "@/ui/text/Note";

interface Props {
	backup: Backup;
	onClose: () => void;
}

const linesIn = (lists: GoldList[]): GoldLine[] => lists.flatMap(({ lines }) => lines);

/** Shows what a backup holds, and how much of that is new here, before anything changes. */
export const RestoreSheet = ({ backup: { savedAt, data, isDamaged }, onClose }: Props): ReactElement => {
	const { t, language } = useI18n();
	const dispatch = useAppDispatch();
	const [own] = useState(useStore<AppState>().getState);
	const added = newEntries(own, data);
	const overflow = overflowOf(own, added);
	const passed = selectAlreadyMet(own, added.alarms).filter(({ enabled }) => enabled);
	const rows = [
		["holdings", data.holdings.items, added.holdings],
		["alarms", data.alarms.items, added.alarms],
		["favorites", data.favorites.items, added.favorites],
		["lists", linesIn(listsOf(data)), linesIn(added.lists)],
	] as const;
	const restore = (): void => {
		onClose();
		dispatch(restoreBackup(data, t("backup.restored", { lng: selectLanguage(data) })));
	};

	return (
		<Sheet title={t("backup.question")} onClose={onClose}>
			<ScrollArea>
				<Card>
					<Note>{t("backup.savedAt", { time: formatDateTime(Date.parse(savedAt), language) })}</Note>
					{rows.map(([kind, all, fresh]) => (
						<FigureRow
							key={kind}
							label={t(`backup.kinds.${kind}`)}
							value={t("backup.counts", { all: all.length, fresh: fresh.length })}
							testID={`backup-${kind}`}
						/>
					))}
					<Note>{t("backup.merges")}</Note>
					{passed.length > 0 && <Note warning>{t("backup.passed", { alarms: passed.length })}</Note>}
					{isDamaged && (
						<Note warning testID="backup-partial">
							{t("backup.partial")}
						</Note>
					)}
					{overflow ? (
						<Note warning bold role="alert" testID="backup-overflow">
							{t("backup.overflow", { kind: t(`backup.kinds.${overflow}`) })}
						</Note>
					) : (
						<MainButton title={t("backup.confirm")} testID="backup-confirm" onPress={restore} />
					)}
				</Card>
			</ScrollArea>
		</Sheet>
	);
};
