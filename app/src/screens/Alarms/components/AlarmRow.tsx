import type { Alarm } from "@lira/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { alarmsText, conditionText } from "@/components/alarms/alarmText";
import { formatShortTime } from "@/modules/i18n/dates";
import { useI18n } from "@/modules/i18n/useI18n";
import { alarmTurned } from "@/store/alarms/alarmsSlice";
import { deleteAlarm } from "@/store/alarms/deleteAlarm";
import { selectCanEnableAlarm } from "@/store/alarms/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectHasCurrentQuote } from "@/store/prices/selectors";
import { listRow, makeStyles, type Theme, useTheme } from "@/theme/theme";
import { IconButton } from "@/ui/buttons/IconButton";
import { Toggle } from "@/ui/buttons/Toggle";
import { Touchable } from "@/ui/buttons/Touchable";
import { Mark } from "@/ui/marks/Mark";
import { AppText } from "@/ui/text/AppText";
import { FigureText } from "@/ui/text/FigureText";

const TONES = {
	active: "rising",
	triggered: "accent",
	off: "secondary",
	overLimit: "warning",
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
	onArm: (alarms: Alarm[]) => void;
}

export const AlarmRow = ({ alarm, marked, onArm }: Props): ReactElement => {
	const { id, code, enabled, state, triggeredAt } = alarm;
	const styles = useStyles();
	const i18n = useI18n();
	const { t, name, language } = i18n;
	const dispatch = useAppDispatch();
	const navigation = useNavigation();
	const isQueued = useAppSelector(({ alarms }) => id in alarms.queued);
	const armed = useAppSelector((app) => (selectHasCurrentQuote(app, code) ? "active" : "waiting"));
	const canEnable = useAppSelector(selectCanEnableAlarm);

	const room = wordsWidth(useTheme());

	const off = useAppSelector(({ alarms }) => (alarms.overLimit.includes(id) ? "overLimit" : "off"));
	const standing = state === "triggered" ? state : enabled ? (isQueued ? "queued" : armed) : isQueued ? "leaving" : off;
	const whole = alarmsText([alarm], i18n);

	return (
		<View style={[styles.row, marked && styles.marked]} testID={marked ? "alarm-marked" : "alarm"}>
			<Mark code={code} />
			<Touchable testID="alarm-open" onPress={() => navigation.navigate("AlarmEditor", { id })} style={styles.words}>
				<AppText bold>{name(code)}</AppText>
				<FigureText room={room}>{conditionText(alarm, i18n)}</FigureText>
				<AppText size="caption" bold tone={TONES[standing]} testID="alarm-state">
					{t(`alarms.states.${standing}`) +
						(standing === "triggered" && triggeredAt
							? ` · ${formatShortTime(Date.parse(triggeredAt), true, language)}`
							: "")}
				</AppText>
			</Touchable>
			<View style={styles.controls}>
				<Toggle
					label={t("alarms.toggle", { alarm: whole })}
					on={enabled}
					testID="alarm-toggle"
					onChange={(on) =>
						!on
							? dispatch(alarmTurned({ id, enabled: false }))
							: canEnable
								? onArm([alarm])
								: navigation.navigate("Paywall")
					}
				/>
				<IconButton
					once
					icon="trash-outline"
					label={t("action.remove", { name: whole })}
					testID="alarm-delete"
					onPress={() => dispatch(deleteAlarm(alarm, t("assets.deleted", { name: whole })))}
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
