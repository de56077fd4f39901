import { type Quote, type Range, spreadPercent } from "@lira/core";
import { type ReactElement, useState } from "react";
import { PeriodView } from "@/components/prices/PeriodView";
import { useHistory } from "@/components/prices/useHistory";
import { useI18n } from "@/modules/i18n/useI18n";
import { Card } from "@/ui/layout/Card";

interface Props {
	code: string;
	quote: Quote | undefined;
}

export const PeriodCard = ({ code, quote }: Props): ReactElement => {
	const { price } = useI18n();
	const [range, setRange] = useState<Range>("1D");
	const load = useHistory(code, range);
	return (
		<Card>
			<PeriodView
				range={range}
				onRange={setRange}
				load={load}
				code={code}
				writePrice={(value) => price(value, code)}
				spread={quote ? spreadPercent(quote) : null}
			/>
		</Card>
	);
};
