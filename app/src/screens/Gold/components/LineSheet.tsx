import { CASH_UNITS, type GoldLine, NO_AMOUNT } from "@lira/core";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { InstrumentField } from "@/components/pickers/InstrumentField";
import { useI18n } from "@/modules/i18n/useI18n";
import { GUTTER } from "@/theme/metrics";
import { MainButton } from "@/ui/buttons/MainButton";
import { Segments } from "@/ui/buttons/Segments";
import { AmountField } from "@/ui/forms/AmountField";
import { Card } from "@/ui/layout/Card";
import { ScrollArea } from "@/ui/layout/ScrollArea";
import { Sheet } from "@/ui/sheets/Sheet";
import { goldGramsIn } from "../modules/items";
import { type LineForm, lineFormOf, lineIn, LOT_KINDS } from "../modules/lineForm";
import { type LineContent, useLines } from "../modules/useLines";
import { CoinChoice } from "./CoinChoice";
import { CountField } from "./CountField";
import { JewelryFields } from "./JewelryFields";
import { NameField } from "./NameField";
import { StonesField } from "./StonesField";
import { WorkmanshipFields } from "./WorkmanshipFields";

interface Props {
	listId: string;
	/** A line of the list to change, or what a new one starts with. */
	start: GoldLine | LineContent;
	/** What it asks for besides the item. */
	extra?: "giver" | "workmanship";
	onAdded?: () => void;
	onClose: () => void;
}

/** Adds or changes a line. */
export const LineSheet = ({ listId, start, extra, onAdded, onClose }: Props): ReactElement => {
	const { t, language } = useI18n();
	const lines = useLines(listId);
	const [form, setForm] = useState(lineFormOf(start, language));
	const change = (changes: Partial<LineForm>): void => setForm({ ...form, ...changes });
	const { kind } = form;
	const content = lineIn(form);
	const save = (): void => {
		if (!content) return;
		if ("id" in start) lines.change(start, content);
		else lines.add(content);
		onAdded?.();
		onClose();
	};

	return (
		<Sheet title={t("id" in start ? "gold.edit" : "gold.addLine")} onClose={onClose}>
			<ScrollArea>
				<Card>
					{extra === "giver" && (
						<NameField
							label={t("gold.giver")}
							name={form.giver}
							onChange={(giver) => change({ giver })}
							testID="line-giver"
						/>
					)}
					<Segments
						label={t("gold.gift")}
						values={LOT_KINDS}
						value={kind}
						titleOf={(each) => t(`gold.kinds.${each}`)}
						onChange={(each) => each !== kind && change({ kind: each, amount: NO_AMOUNT })}
						testID="line-kind"
					/>
					{kind === "coin" && <CoinChoice coin={form.coin} onChange={(coin) => change({ coin })} scope="line" />}
					{kind === "jewelry" && (
						<>
							<JewelryFields karat={form.karat} grams={form.grams} onChange={change} scope="line" />
							<StonesField
								stones={form.stones}
								isTooHeavy={goldGramsIn(form) === null}
								onChange={change}
								testID="line-stones"
							/>
							{extra === "workmanship" && (
								<WorkmanshipFields typed={form} karat={form.karat} onChange={change} testID="line-workmanship" />
							)}
						</>
					)}
					{kind === "cash" && (
						<InstrumentField
							label={t("gold.currency")}
							code={form.currency}
							among={CASH_UNITS}
							onChange={(currency) => change({ currency })}
							testID="line-currency"
						/>
					)}
					{kind === "coin" || kind === "jewelry" ? (
						<CountField count={form.count} onChange={(count) => change({ count })} testID="line-count" />
					) : (
						<AmountField
							label={t(kind === "gram" ? "gold.grams" : "gold.amount")}
							amount={form.amount}
							onChange={(amount) => change({ amount })}
							testID="line-amount"
						/>
					)}
				</Card>
			</ScrollArea>
			<MainButton title={t("action.save")} testID="line-save" disabled={!content} onPress={save} style={styles.save} />
		</Sheet>
	);
};

const styles = StyleSheet.create({ save: { marginHorizontal: GUTTER, marginVertical: 6 } });
