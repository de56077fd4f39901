import { Exact, planBudget } from "@lira/core";
import { memo, type ReactElement } from "react";
import { useAppSelector } from "@/store/hooks";
import { selectBook } from "@/store/prices/selectors";
import { PurchaseCard } from "./PurchaseCard";

interface Props {
	budget: string | undefined;
}

export const Purchases = memo(function Purchases({ budget }: Props): ReactElement[] {
	const book = useAppSelector(selectBook);
	const plan = budget ? planBudget(book, Exact.of(budget)) : null;
	return (plan?.coins ?? []).map(({ code, purchase }) => (
		<PurchaseCard key={code} code={code} purchase={purchase} best={code === plan?.best} />
	));
});
