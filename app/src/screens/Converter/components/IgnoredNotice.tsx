import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { sessionChanged } from "@/store/converter/sessionSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { IconButton } from "@/ui/buttons/IconButton";
import { WarningCard } from "@/ui/layout/WarningCard";

/** Says what in a link could not be used. */
export const IgnoredNotice = (): ReactElement | null => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	const ignored = useAppSelector(({ converterSession }) => converterSession.ignored);
	if (!ignored) return null;

	const parts = ignored.codes.map((text) => t("converter.linkCode", { text }));
	if (ignored.repeated) parts.push(t("converter.linkRepeated", { unit: ignored.repeated }));
	if (ignored.amount !== null) parts.push(t("converter.linkAmount", { text: ignored.amount }));
	if (ignored.date !== null) parts.push(t("converter.linkDate", { text: ignored.date }));
	if (ignored.source !== null) parts.push(t("converter.linkSource", { text: ignored.source }));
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
				onPress={() => dispatch(sessionChanged({ ignored: null }))}
			/>
		</WarningCard>
	);
};
