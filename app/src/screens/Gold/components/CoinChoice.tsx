import { COIN_CODES, newDatedOf, OLD_DATED } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { Chip } from "@/ui/buttons/Chip";
import { Segments } from "@/ui/buttons/Segments";
import { Field } from "@/ui/forms/Field";
import { ChipGrid, GROWING } from "@/ui/layout/ChipGrid";
import { shortCoinName } from "../modules/itemText";

const DATINGS = ["new", "old"] as const;

interface Props {
	coin: string;
	onChange: (coin: string) => void;
	/** What its testIDs start with. */
	scope: "gold" | "line";
}

export const CoinChoice = ({ coin, onChange, scope }: Props): ReactElement => {
	const i18n = useI18n();
	const { t, name } = i18n;
	const newDated = newDatedOf(coin);
	const oldDated = OLD_DATED[newDated];
	return (
		<Field label={t("gold.coin")}>
			<ChipGrid role="radiogroup" label={t("gold.coin")}>
				{COIN_CODES.map((code) => (
					<Chip
						key={code}
						gold
						title={shortCoinName(code, i18n)}
						aria-label={name(code)}
						chosen={code === newDated}
						testID={`${scope}-coin-${code}`}
						onPress={() => onChange(code)}
						style={GROWING}
					/>
				))}
			</ChipGrid>
			{oldDated && (
				<Segments
					label={t("gold.dating")}
					values={DATINGS}
					value={coin === oldDated ? "old" : "new"}
					titleOf={(each) => t(`gold.datings.${each}`)}
					onChange={(each) => onChange(each === "old" ? oldDated : newDated)}
					testID={`${scope}-dating`}
				/>
			)}
		</Field>
	);
};
