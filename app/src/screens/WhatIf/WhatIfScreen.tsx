import { INSTRUMENTS, isCalendarDate, readField, whatIfDateProblem, yearBefore } from "@lira/core";
import type { ReactElement } from "react";
import { Page } from "@/components/page/Page";
import { InstrumentField } from "@/components/pickers/InstrumentField";
import { useI18n } from "@/modules/i18n/useI18n";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useToday } from "@/store/prices/useToday";
import { whatIfChanged } from "@/store/whatIf/whatIfSlice";
import { AmountField } from "@/ui/forms/AmountField";
import { DateInput } from "@/ui/forms/DateInput";
import { Field } from "@/ui/forms/Field";
import { Card } from "@/ui/layout/Card";
import { Disclaimer } from "@/ui/text/Disclaimer";
import { WhatIfResults } from "./components/WhatIfResults";

const DATE_PROBLEMS = { future: "date.future", outOfRange: "whatIf.outOfRange", missing: "whatIf.pickDate" } as const;

export const WhatIfScreen = (): ReactElement => {
	const { t } = useI18n();
	const today = useToday();
	const dispatch = useAppDispatch();
	const { code, date: chosenDate, amount: typed } = useAppSelector(({ whatIf }) => whatIf);

	const date = chosenDate ?? yearBefore(today);
	const problem = isCalendarDate(date) ? whatIfDateProblem(date, today) : "missing";
	const amount = readField(typed, "positive").value;

	return (
		<Page back priced title={t("whatIf.title")}>
			<Card>
				<InstrumentField
					label={t("whatIf.instrument")}
					code={code}
					among={INSTRUMENTS}
					onChange={(chosen) => dispatch(whatIfChanged({ code: chosen }))}
					testID="what-if-instrument"
				/>
				<Field label={t("whatIf.date")} problem={problem && t(DATE_PROBLEMS[problem])} field="what-if-date">
					<DateInput
						label={t("whatIf.date")}
						date={date}
						onChange={(chosen) => dispatch(whatIfChanged({ date: chosen }))}
						testID="what-if-date"
					/>
				</Field>
				<AmountField
					required
					label={t("whatIf.amount")}
					unit="₺"
					amount={typed}
					onChange={(next) => dispatch(whatIfChanged({ amount: next }))}
					testID="what-if-amount"
				/>
			</Card>
			<WhatIfResults code={code} stake={amount && !problem ? { date, amount } : null} />
			<Disclaimer />
		</Page>
	);
};
