import type { GoldList } from "@lira/core";
import { type ReactElement, useState } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { shareText } from "@/modules/platform/shareText";
import { selectGoldSide } from "@/store/gold/selectors";
import { useAppSelector } from "@/store/hooks";
import { selectBook, selectIsSample } from "@/store/prices/selectors";
import { CsvButton } from "@/ui/buttons/CsvButton";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { Note } from "@/ui/text/Note";
import { listAsCsv, listAsText } from "../modules/exportList";
import { listName } from "../modules/itemText";

interface Props {
	list: GoldList;
}

export const ShareList = ({ list }: Props): ReactElement => {
	const i18n = useI18n();
	const { t } = i18n;
	const priced = {
		list,
		book: useAppSelector(selectBook),
		side: useAppSelector(selectGoldSide),
		sample: useAppSelector(selectIsSample),
	};
	const [shared, setShared] = useState<{ list: GoldList; outcome: Awaited<ReturnType<typeof shareText>> } | null>(null);
	const share = async (): Promise<void> => setShared({ list, outcome: await shareText(listAsText(priced, i18n)) });

	return (
		<>
			<LinkButton once icon="share-outline" title={t("gold.share")} testID="gold-share" onPress={share} />
			<CsvButton name={listName(list, i18n)} write={() => listAsCsv(priced, i18n)} testID="gold-csv" />
			{shared?.list === list && shared.outcome !== "shared" && <Note role="status">{t(`gold.${shared.outcome}`)}</Note>}
		</>
	);
};
