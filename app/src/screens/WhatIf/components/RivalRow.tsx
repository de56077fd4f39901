import type { ReactElement } from "react";
import { ChangeRow } from "@/components/prices/ChangeRow";
import { useI18n } from "@/modules/i18n/useI18n";
import { type Stake, useWhatIf } from "../modules/useWhatIf";

interface Props {
	code: string;
	stake: Stake | null;
}

/** The same money in another instrument. */
export const RivalRow = ({ code, stake }: Props): ReactElement => {
	const { name, money } = useI18n();
	const { result } = useWhatIf(code, stake);
	return (
		<ChangeRow
			code={code}
			title={name(code)}
			figure={money(result?.value ?? null, "TRY")}
			change={result?.change ?? null}
			testID={`what-if-${code}`}
		/>
	);
};
