import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { moved } from "@/modules/collections/lists";
import { useI18n } from "@/modules/i18n/useI18n";
import { tapLightly } from "@/modules/platform/haptics";
import { favoritesReordered } from "@/store/favorites/favoritesSlice";
import { unstar } from "@/store/favorites/unstar";
import { useAppDispatch } from "@/store/hooks";
import { GUTTER } from "@/theme/metrics";
import { LinkButton } from "@/ui/buttons/LinkButton";
import { useFirstScreenful } from "@/ui/layout/useFirstScreenful";
import { ArrangeSheet } from "@/ui/sheets/ArrangeSheet";
import { AppText } from "@/ui/text/AppText";
import { Disclaimer } from "@/ui/text/Disclaimer";
import { ColumnHeads } from "./ColumnHeads";
import type { PriceListProps } from "./PriceList";
import { PriceRow } from "./PriceRow";
import { usePull } from "./usePull";

const HOLD_TO_DRAG = 300;
/** A browser sends a click when a drag is let go. */
const CLICK_AFTER_DRAG = 300;

export const FavoritesList = ({ codes, onOpen, header }: PriceListProps): ReactElement => {
	const { t, name } = useI18n();
	const dispatch = useAppDispatch();
	const scroller = useAnimatedRef<Animated.ScrollView>();
	const tapsIgnoredUntil = useRef(0);
	const [arranging, setArranging] = useState(false);
	const mounted = useFirstScreenful(codes);

	const open = (code: string): void => {
		if (performance.now() > tapsIgnoredUntil.current) onOpen(code);
	};

	return (
		<GestureHandlerRootView style={styles.root}>
			<Animated.ScrollView
				ref={scroller}
				refreshControl={usePull()}
				keyboardShouldPersistTaps="handled"
				stickyHeaderIndices={[1]}
				testID="price-list"
			>
				<View>{header}</View>
				<View>
					<ColumnHeads />
				</View>
				<Sortable.Grid
					// Its gestures stick once its tab has been frozen.
					key={String(useIsFocused())}
					data={mounted}
					keyExtractor={(code) => code}
					renderItem={({ item }) => <PriceRow code={item} onOpen={open} />}
					scrollableRef={scroller}
					dragActivationDelay={HOLD_TO_DRAG}
					activeItemScale={1.03}
					inactiveItemOpacity={0.7}
					overDrag="vertical"
					itemEntering={null}
					itemExiting={null}
					onDragStart={() => {
						tapsIgnoredUntil.current = Infinity;
						tapLightly();
					}}
					onDragEnd={({ data }) => {
						tapsIgnoredUntil.current = performance.now() + CLICK_AFTER_DRAG;
						dispatch(favoritesReordered(data));
					}}
				/>
				{codes.length > 1 && (
					<View style={styles.hint}>
						<AppText size="caption" tone="secondary">
							{t("markets.dragHint")}
						</AppText>
						<LinkButton
							icon="swap-vertical"
							title={t("markets.reorder")}
							testID="favorites-arrange"
							onPress={() => setArranging(true)}
						/>
					</View>
				)}
				<Disclaimer />
			</Animated.ScrollView>
			{arranging && (
				<ArrangeSheet
					title={t("groups.favorites")}
					items={codes.map((code) => ({ id: code, name: name(code), removable: true }))}
					onMove={(at, step) => dispatch(favoritesReordered(moved(codes, at, step)))}
					onRemove={(at, text) => dispatch(unstar(codes[at] ?? "", text))}
					onClose={() => setArranging(false)}
				/>
			)}
		</GestureHandlerRootView>
	);
};

const styles = StyleSheet.create({
	root: { flex: 1 },
	hint: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		paddingHorizontal: GUTTER + 4,
	},
});
