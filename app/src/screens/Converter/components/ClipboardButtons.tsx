import type { ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import { useWords } from "../../../modules/words";
import { useAppDispatch } from "../../../store/hooks";
import { copyResult, pasteFromClipboard } from "../modules/actions";

export const ClipboardButtons = (): ReactElement => {
	const { t } = useWords();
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
