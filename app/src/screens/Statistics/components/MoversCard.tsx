import type { Mover } from "@lira/core";
import type { ReactElement } from "react";
import { ChangeRow } from "@/components/prices/ChangeRow";
import { useI18n } from "@/modules/i18n/useI18n";
import { Card } from "@/ui/layout/Card";
import { Note } from "@/ui/text/Note";

interface Props {
	movers: readonly Mover[];
	testID: string;
}

export const MoversCard = ({ movers, testID }: Props): ReactElement => {
	const { t, name } = useI18n();
	return (
		<Card testID={testID}>
			{movers.map(({ code, change }) => (
				<ChangeRow key={code} code={code} title={name(code)} change={change} />
			))}
			{movers.length === 0 && <Note size="small">{t("statistics.none")}</Note>}
		</Card>
	);
};
