import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { useI18n } from "@/modules/i18n/useI18n";
import { useTheme } from "@/theme/theme";
import { CHROME_SCALE, TEXT_SIZES } from "@/theme/type";
import { IconButton } from "@/ui/buttons/IconButton";
import { Icon } from "@/ui/text/Icon";
import { TextBox } from "./TextBox";

const MAX_QUERY_LENGTH = 60;

interface Props {
	query: string;
	onChange: (query: string) => void;
	onSubmit?: () => void;
	/** What it searches, if not instruments. */
	hint?: string;
	testID: string;
	style?: StyleProp<ViewStyle>;
}

export const SearchField = ({ query, onChange, onSubmit, hint, testID, style }: Props): ReactElement => {
	const { t } = useI18n();
	const { cramped, fontScale } = useTheme();
	return (
		<TextBox
			role="searchbox"
			aria-label={hint ?? t("search.label")}
			placeholder={hint ?? t(cramped ? "search.label" : "search.hint")}
			value={query}
			onChangeText={onChange}
			onSubmitEditing={onSubmit}
			maxLength={MAX_QUERY_LENGTH}
			autoCapitalize="none"
			enterKeyHint="search"
			testID={testID}
			style={{ fontSize: TEXT_SIZES.input * Math.min(fontScale, CHROME_SCALE) }}
			boxStyle={[styles.box, style]}
			before={<Icon name="search" size={18} />}
			after={query !== "" && <IconButton icon="close-circle" label={t("action.clear")} onPress={() => onChange("")} />}
		/>
	);
};

const styles = StyleSheet.create({ box: { paddingRight: 0 } });
