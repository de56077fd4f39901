import { type Alarm, Exact, instrumentOf, writeDecimal } from "@lira/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { formatShortTime } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { alarmDeleted, alarmTurned } from "@/store/alarms/alarmsSlice";
import { selectCanEnableAlarm } from "@/store/alarms/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectHasCurrentQuote } from "@/store/prices/selectors";
import { listRow, makeStyles, type Theme, useTheme } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { Toggle } from "@/ui/buttons/Toggle";
import { Mark } from "@/ui/marks/Mark";
import { AppText } from "@/ui/text/AppText";
import { FigureText } from "@/ui/text/FigureText";

const TONES = {
	active: "rising",
	triggered: "accent",
	off: "secondary",
	waiting: "warning",
	queued: "warning",
	leaving: "warning",
} as const;

/** With large text the controls take a line of their own. */
const wordsWidth = ({ innerWidth, cramped, fontScale }: Theme): number =>
	innerWidth - (cramped && fontScale > 1 ? 28 : 134);

interface Props {
	alarm: Alarm;
	/** A notification has led to it. */
	marked: boolean;
}

export const AlarmRow = ({
	alarm: { id, code, direction, level, enabled, state, triggeredAt },
	marked,
}: Props): ReactElement => {
	const styles = useStyles();
	const { t, name, language } = useI18n();
	const dispatch = useAppDispatch();
	const navigation = useNavigation();
	const isQueued = useAppSelector(({ alarms }) => id in alarms.queued);
	const armed = useAppSelector((app) => (selectHasCurrentQuote(app, code) ? "active" : "waiting"));
	const canEnable = useAppSelector(selectCanEnableAlarm);

	const room = wordsWidth(useTheme());

	const standing =
		state === "triggered" ? state : enabled ? (isQueued ? "queued" : armed) : isQueued ? "leaving" : "off";
	// The level as it was typed, since a rounded one could seem to have fired early or late.
	const condition = `${t(`alarms.directions.${direction}`)}: ${writeDecimal(Exact.of(level).toString(), language)} ${instrumentOf(code).quoteUnit}`;
	const whole = `${name(code)}, ${condition}`;

	return (
		<View style={[styles.row, marked && styles.marked]} testID={marked ? "alarm-marked" : "alarm"}>
			<Mark code={code} />
			<View accessible style={styles.words}>
				<AppText bold>{name(code)}</AppText>
				<FigureText room={room}>{condition}</FigureText>
				<AppText size="caption" bold tone={TONES[standing]} testID="alarm-state">
					{t(`alarms.states.${standing}`) +
						(standing === "triggered" && triggeredAt
							? ` · ${formatShortTime(Date.parse(triggeredAt), true, language)}`
							: "")}
				</AppText>
			</View>
			<View style={styles.controls}>
				<Toggle
					label={t("alarms.toggle", { alarm: whole })}
					on={enabled}
					testID="alarm-toggle"
					onChange={(on) =>
						on && !canEnable ? navigation.navigate("Paywall") : dispatch(alarmTurned({ id, enabled: on }))
					}
				/>
				<IconButton
					icon="trash-outline"
					label={t("action.remove", { name: whole })}
					testID="alarm-delete"
					onPress={() => dispatch(alarmDeleted(id))}
				/>
			</View>
		</View>
	);
};

const useStyles = makeStyles((theme) => ({
	row: { ...listRow(theme), flexWrap: "wrap", columnGap: 10, paddingLeft: 12, paddingVertical: 8 },
	words: { flexGrow: 1, flexBasis: wordsWidth(theme) },
	marked: { borderColor: theme.colors.accentFill, backgroundColor: theme.colors.accentTint },
	controls: { flexDirection: "row", marginLeft: "auto" },
}));
