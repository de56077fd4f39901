import type { Plan } from "@lira/core";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { RearmOffer } from "@/components/alarms/RearmOffer";
import { Page } from "@/components/page/Page";
import { PlanStatus } from "@/components/plan/PlanStatus";
import { usePurchaseFlow } from "@/components/plan/usePurchaseFlow";
import { useI18n } from "@/modules/i18n/useI18n";
import { billing, type Product } from "@/modules/services/billing";
import { buy, restorePurchases, watchAd } from "@/store/entitlement/purchases";
import { selectTier } from "@/store/entitlement/selectors";
import { useAppSelector } from "@/store/hooks";
import { GUTTER } from "@/theme/metrics";
import { FIGURE_SCALE } from "@/theme/type";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { Card } from "@/ui/layout/Card";
import { WarningCard } from "@/ui/layout/WarningCard";
import { AppText } from "@/ui/text/AppText";
import { Note } from "@/ui/text/Note";
import { PlanCard } from "./components/PlanCard";

export const PaywallScreen = (): ReactElement => {
	const { t } = useI18n();
	const isFree = useAppSelector(selectTier) === "free";
	const owned = useAppSelector(({ entitlement }) => (isFree ? null : entitlement.plan));
	const canMoveTo = (plan: Plan): boolean => isFree || (plan === "lifetime" && owned !== plan);
	const { busy, outcome, run } = usePurchaseFlow();
	const [products, setProducts] = useState<Product[] | null>([]);

	useEffect(() => {
		billing.getProducts().then(setProducts, () => setProducts(null));
	}, []);

	// Under the part that scrolls, so that it is in sight whichever button was tapped.
	const footer = (
		<AppText
			role="status"
			aria-live="polite"
			size="small"
			bold
			align="center"
			maxScale={FIGURE_SCALE}
			testID="paywall-outcome"
			style={outcome !== "" && styles.note}
		>
			{outcome}
		</AppText>
	);

	return (
		<Page back title={t("pro.title")} footer={footer}>
			<Card testID="paywall">
				<AppText role="heading" size="title" bold>
					{t("pro.pitch")}
				</AppText>
				<Note size="small">{t(isFree ? "pro.free" : "pro.atLimit")}</Note>
				<PlanStatus />
			</Card>
			<RearmOffer />
			{!billing.charges && <WarningCard icon="information-circle-outline" title={t("pro.chargesNothing")} />}
			{products === null && <WarningCard icon="cloud-offline-outline" title={t("pro.outcomes.storeFailed")} />}
			{products?.map((product) => (
				<PlanCard
					key={product.plan}
					product={product}
					current={product.plan === owned}
					disabled={busy || !canMoveTo(product.plan)}
					onPress={() => run(buy(product.plan))}
				/>
			))}
			{owned && owned !== "lifetime" && <Note style={styles.note}>{t("pro.cancelAfter")}</Note>}
			<Card style={styles.links}>
				{isFree && (
					<LinkButton
						icon="play-circle-outline"
						title={t("pro.watch")}
						testID="watch-ad"
						disabled={busy}
						onPress={() => run(watchAd(), "playing")}
					/>
				)}
				<LinkButton
					icon="refresh"
					title={t("pro.restore")}
					testID="paywall-restore"
					disabled={busy}
					onPress={() => run(restorePurchases())}
				/>
			</Card>
		</Page>
	);
};

const styles = StyleSheet.create({
	note: { paddingHorizontal: GUTTER + 4, paddingVertical: 6 },
	links: { paddingVertical: 4, gap: 0 },
});
