import DateTimePicker from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { type ReactElement, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { formatDay, middayOf } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { useTheme } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { Icon } from "@/ui/text/Icon";
import { ChoiceBox } from "./ChoiceBox";

export interface DateInputProps {
	label: string;
	/** YYYY-MM-DD, or empty. */
	date: string;
	onChange: (date: string) => void;
	testID: string;
}

/** The system's date picker: a dialog on Android, and a calendar in the page on iOS. */
export const DateInput = ({ label, date, onChange, testID }: DateInputProps): ReactElement => {
	const { t, language } = useI18n();
	const { dark, colors } = useTheme();
	const [picking, setPicking] = useState<Date | null>(null);
	const choose = (day: Date): void => onChange(lightFormat(day, "yyyy-MM-dd"));

	const open = (): void => {
		const day = date ? middayOf(date) : new Date();
		setPicking(day);
		// The iOS calendar opens with today marked, and reports only a change from that.
		if (Platform.OS === "ios" && !date) choose(day);
	};

	const clear = (): void => {
		setPicking(null);
		onChange("");
	};

	return (
		<>
			<View style={styles.row}>
				<ChoiceBox
					label={label}
					value={date ? formatDay(date, language) : t("date.choose")}
					before={<Icon name="calendar-outline" />}
					testID={testID}
					onPress={picking ? () => setPicking(null) : open}
				/>
				{date !== "" && <IconButton icon="close" label={t("action.clear")} onPress={clear} />}
			</View>
			{picking && (
				<DateTimePicker
					mode="date"
					value={picking}
					display={Platform.OS === "ios" ? "inline" : "default"}
					locale={language}
					themeVariant={dark ? "dark" : "light"}
					accentColor={colors.accentIcon}
					onDismiss={() => setPicking(null)}
					onValueChange={(_event, picked) => {
						// On iOS, turning to another month or year is a change too, so its calendar stays open.
						setPicking(Platform.OS === "ios" ? picked : null);
						choose(picked);
					}}
				/>
			)}
		</>
	);
};

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "center" } });
