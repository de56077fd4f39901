import type { ReactElement } from "react";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppDispatch } from "@/store/hooks";
import { IconButton } from "@/ui/buttons/IconButton";
import { copyResult, pasteFromClipboard } from "../modules/clipboard";

export const ClipboardButtons = (): ReactElement => {
	const { t } = useI18n();
	const dispatch = useAppDispatch();
	return (
		<>
			<IconButton
				icon="clipboard-outline"
				label={t("converter.paste")}
				testID="converter-paste"
				onPress={() => dispatch(pasteFromClipboard())}
			/>
			<IconButton
				icon="copy-outline"
				label={t("converter.copy")}
				testID="converter-copy"
				onPress={() => dispatch(copyResult())}
			/>
		</>
	);
};
