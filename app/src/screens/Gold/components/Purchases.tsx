import { COIN_CODES, Exact, planBudget } from "@lira/core";
import { memo, type ReactElement } from "react";
import { useBook } from "@/store/prices/useBook";
import { PurchaseCard } from "./PurchaseCard";

interface Props {
	budget: string | undefined;
}

export const Purchases = memo(function Purchases({ budget }: Props): ReactElement[] {
	const book = useBook(COIN_CODES);
	const plan = budget ? planBudget(book, Exact.of(budget)) : null;
	return (plan?.coins ?? []).map(({ code, purchase }) => (
		<PurchaseCard key={code} code={code} purchase={purchase} best={code === plan?.best} />
	));
});
