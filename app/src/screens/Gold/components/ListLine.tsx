import { type GoldLot, goldValue, pricedBy } from "@lira/core";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { Label } from "../../../components/Label";
import { Mark } from "../../../components/marks/Mark";
import { Phrase } from "../../../components/Phrase";
import { QuoteAge } from "../../../components/QuoteAge";
import { Tap } from "../../../components/Tap";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { listRow, themed, useLook } from "../../../theme/theme";
import { selectBook } from "../../Markets/modules/selectors";
import { lineRemoved, selectGoldSide } from "../modules/goldSlice";
import { describeItem } from "../modules/itemWords";

interface Props {
	at: number;
	item: GoldLot;
	onEdit: (at: number) => void;
}

export const ListLine = memo(function ListLine({ at, item, onEdit }: Props): ReactElement {
	const styles = useStyles();
	const words = useWords();
	const { t, money } = words;
	const dispatch = useAppDispatch();
	const value = money(goldValue(useAppSelector(selectBook), item, useAppSelector(selectGoldSide)), "TRY");
	const room = useLook().innerWidth - 72;
	const name = describeItem(item, words);
	return (
		<View style={styles.line} testID={`gold-line-${at}`}>
			<Tap
				aria-label={t("gold.editLine", { line: `${name}, ${value}` })}
				onPress={() => onEdit(at)}
				style={styles.body}
			>
				<Mark code={item.kind === "coin" ? item.code : "AYAR22"} />
				<View style={styles.words}>
					<Phrase room={room}>{name}</Phrase>
					<Label bold fit={room}>
						{value}
					</Label>
					<QuoteAge codes={[pricedBy(item)]} />
				</View>
			</Tap>
			<IconButton icon="trash-outline" label={t("action.remove", { name })} onPress={() => dispatch(lineRemoved(at))} />
		</View>
	);
});

const useStyles = themed((theme) => ({
	line: listRow(theme),
	body: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, padding: 10, paddingRight: 0 },
	words: { flex: 1 },
}));
