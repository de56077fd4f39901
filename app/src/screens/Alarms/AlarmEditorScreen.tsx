import {
	asTyped,
	type Direction,
	Exact,
	INSTRUMENTS,
	isAlarmMet,
	isInstrument,
	MAX_ALARMS_KEPT,
	MAX_DECIMALS,
	NO_AMOUNT,
	readField,
	toIso,
	type TypedAmount,
} from "@lira/core";
import { type ReactElement, useState } from "react";
import { Page } from "@/components/page/Page";
import { InstrumentField } from "@/components/pickers/InstrumentField";
import { QuoteAge } from "@/components/prices/QuoteAge";
import { priceSign, useI18n } from "@/modules/i18n/useI18n";
import type { ScreenProps } from "@/modules/navigation/params";
import { newId } from "@/modules/platform/ids";
import { alarmSaved } from "@/store/alarms/alarmsSlice";
import { askPermission } from "@/store/alarms/messages";
import { selectCanEnableAlarm } from "@/store/alarms/selectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectHasCurrentQuote } from "@/store/prices/selectors";
import { useBook } from "@/store/prices/useBook";
import { MainButton } from "@/ui/buttons/MainButton";
import { AmountField } from "@/ui/forms/AmountField";
import { Card } from "@/ui/layout/Card";
import { LeaveGuard } from "@/ui/sheets/LeaveGuard";
import { FigureRow } from "@/ui/text/FigureRow";
import { Note } from "@/ui/text/Note";
import { DirectionCards } from "./components/DirectionCards";

export const AlarmEditorScreen = ({ route, navigation }: ScreenProps<"AlarmEditor">): ReactElement => {
	const { t, price, language } = useI18n();
	const dispatch = useAppDispatch();
	const stored = useAppSelector(({ alarms }) => alarms.items.find(({ id }) => id === route.params?.id));
	const canEnable = useAppSelector(selectCanEnableAlarm) || stored?.enabled;
	const isFull = useAppSelector(({ alarms }) => !stored && alarms.items.length >= MAX_ALARMS_KEPT);
	const code = route.params?.code && isInstrument(route.params.code) ? route.params.code : (stored?.code ?? "USD");
	const sell = useBook([code])[code]?.sell;
	const isCurrent = useAppSelector((state) => selectHasCurrentQuote(state, code));
	const [chosenDirection, setDirection] = useState<Direction>();
	const direction = chosenDirection ?? stored?.direction ?? "above";
	// Until the user enters the field, a new alarm's level follows the price.
	const [typed, setTyped] = useState<{ code: string; level: TypedAmount } | null>(null);
	const [isEdited, setEdited] = useState(false);
	const [done, setDone] = useState(false);
	const [freshId] = useState(newId);

	const current = sell === undefined ? undefined : Exact.of(sell).round(MAX_DECIMALS);
	const untyped = stored?.code === code ? Exact.of(stored.level).toString() : current;
	const amount = typed?.code === code ? typed.level : untyped ? asTyped(untyped, language) : NO_AMOUNT;
	const level = readField(amount, "positive").value;
	const isSame = level !== undefined && level === current;
	const isTrue = level !== undefined && sell !== undefined && !isSame && isAlarmMet({ direction, level }, sell);

	const save = (): void => {
		if (!canEnable) return navigation.navigate("Paywall");
		dispatch(
			alarmSaved({
				id: freshId,
				createdAt: toIso(Date.now()),
				triggeredAt: null,
				...stored,
				code,
				direction,
				level: Number(level),
				enabled: true,
				state: "active",
			}),
		);
		void dispatch(askPermission());
		setDone(true);
	};

	return (
		<Page back priced title={t(stored ? "alarms.editTitle" : "alarms.addTitle")}>
			<LeaveGuard unsaved={isEdited} done={done} />
			<Card style={{ gap: 12 }}>
				<InstrumentField
					label={t("assets.instrument")}
					code={code}
					among={INSTRUMENTS}
					onChange={(chosen) => navigation.setParams({ code: chosen })}
					testID="alarm-instrument"
				/>
				<FigureRow label={t("alarms.current")} value={price(sell ?? null, code)} size="body" />
				<QuoteAge codes={[code]} />
				<DirectionCards direction={direction} onChange={setDirection} />
				<AmountField
					required={typed !== null}
					label={t("alarms.level")}
					unit={priceSign(code) || t("markets.points")}
					amount={amount}
					onChange={(changed) => {
						setTyped({ code, level: changed });
						setEdited(true);
					}}
					onFocus={() => setTyped({ code, level: amount })}
					testID="alarm-level"
				/>
				{(isSame || (isTrue && isCurrent)) && (
					<Note testID="alarm-hint">{t(isSame ? "alarms.sameAsPrice" : "alarms.alreadyTrue")}</Note>
				)}
				{!isCurrent && (
					<Note warning testID="alarm-waits">
						{t("alarms.waits")}
					</Note>
				)}
				<Note testID="alarm-late">{t("alarms.late")}</Note>
				{isFull && <Note warning>{t("alarms.tooMany", { max: MAX_ALARMS_KEPT })}</Note>}
				<MainButton
					title={t("action.save")}
					testID="alarm-save"
					disabled={level === undefined || isSame || isFull || done}
					onPress={save}
				/>
			</Card>
		</Page>
	);
};
