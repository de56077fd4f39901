import { COIN_CODES } from "@lira/core";
import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { Chip } from "@/ui/buttons/Chip";
import { Field } from "@/ui/forms/Field";
import { ChipGrid, GROWING } from "@/ui/layout/ChipGrid";

const WORD_FOR_GOLD = / (Gold Coin|Altını?)$/;

interface Props {
	coin: string;
	onChange: (coin: string) => void;
	/** What its testIDs start with. */
	scope: "gold" | "line";
}

export const CoinChoice = ({ coin, onChange, scope }: Props): ReactElement => {
	const { t, name } = useI18n();
	return (
		<Field label={t("gold.coin")}>
			<ChipGrid role="radiogroup" label={t("gold.coin")}>
				{COIN_CODES.map((code) => (
					<Chip
						key={code}
						gold
						title={name(code).replace(WORD_FOR_GOLD, "")}
						aria-label={name(code)}
						chosen={code === coin}
						testID={`${scope}-coin-${code}`}
						onPress={() => onChange(code)}
						style={GROWING}
					/>
				))}
			</ChipGrid>
		</Field>
	);
};
