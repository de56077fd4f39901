import { type Book, fairRangeOf, type GoldLine, type GoldList, type Side } from "@lira/core";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { GUTTER } from "@/theme/metrics";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { useFirstScreenful } from "@/ui/layout/useFirstScreenful";
import { FigureRow } from "@/ui/text/FigureRow";
import { A_BRACELET } from "../modules/lineForm";
import type { LineContent } from "../modules/useLines";
import { IfRoom } from "./IfRoom";
import { LineSheet } from "./LineSheet";
import { ListLine } from "./ListLine";

interface Props {
	list: GoldList;
	side: Side;
	book: Book;
}

/** What is handed over, or what is taken. */
export const TradeSide = ({ list, side, book }: Props): ReactElement => {
	const { t, money } = useI18n();
	const [editing, setEditing] = useState<GoldLine | LineContent | null>(null);
	const testID = `trade-${list.id}`;

	return (
		<>
			<View style={styles.head}>
				<FigureRow
					size="body"
					label={t(`gold.traded.${side}`)}
					value={money(fairRangeOf(book, list.lines, side)?.value ?? null, "TRY")}
					testID={`${testID}-total`}
				/>
			</View>
			{useFirstScreenful(list.lines).map((line, at) => (
				<ListLine
					key={line.id}
					listId={list.id}
					line={line}
					at={at}
					side={side}
					onEdit={setEditing}
					testID={`${testID}-line-${at}`}
				/>
			))}
			<View style={styles.add}>
				<IfRoom list={list}>
					<LinkButton
						icon="add-circle-outline"
						title={t(`gold.addTraded.${side}`)}
						testID={`${testID}-add`}
						onPress={() => setEditing({ lot: A_BRACELET })}
					/>
				</IfRoom>
			</View>
			{editing && (
				<LineSheet
					listId={list.id}
					start={editing}
					extra={side === "sell" ? "workmanship" : undefined}
					onClose={() => setEditing(null)}
				/>
			)}
		</>
	);
};

const styles = StyleSheet.create({
	head: { marginHorizontal: GUTTER + 4, marginTop: 8 },
	add: { marginHorizontal: GUTTER + 4 },
});
