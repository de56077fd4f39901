import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import { WarningCard } from "../../../components/WarningCard";
import { useWords } from "../../../modules/words";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { deskChanged } from "../modules/deskSlice";

/** Says what in a link could not be used. */
export const IgnoredNotice = (): ReactElement | null => {
	const { t } = useWords();
	const dispatch = useAppDispatch();
	const ignored = useAppSelector(({ desk }) => desk.ignored);
	if (!ignored) return null;

	const parts = ignored.codes.map((text) => t("converter.linkCode", { text }));
	if (ignored.repeated) parts.push(t("converter.linkRepeated", { unit: ignored.repeated }));
	if (ignored.amount !== null) parts.push(t("converter.linkAmount", { text: ignored.amount }));
	return (
		<WarningCard
			role="alert"
			testID="link-ignored"
			icon="link"
			title={t("converter.linkIgnored", { parts: parts.join(", ") })}
		>
			<IconButton
				icon="close"
				tone="warning"
				label={t("action.close")}
				onPress={() => dispatch(deskChanged({ ignored: null }))}
			/>
		</WarningCard>
	);
};
