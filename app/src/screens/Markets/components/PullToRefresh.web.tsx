import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { type RefreshControlProps, StyleSheet, View } from "react-native";
import { Icon } from "@/ui/text/Icon";

const TRIGGER_DISTANCE = 80;

/** RefreshControl does nothing on the web. A ScrollView wraps itself in this, as it would in that. */
export const PullToRefresh = ({ onRefresh, children, style }: RefreshControlProps): ReactElement => {
	const wrapper = useRef<View>(null);
	const [pulled, setPulled] = useState(0);
	const refresh = useEffectEvent(() => onRefresh?.());

	useEffect(() => {
		const scroller = (wrapper.current as unknown as HTMLElement).firstElementChild as HTMLElement;
		const listening = new AbortController();
		const on = (type: "touchstart" | "touchmove" | "touchend" | "touchcancel", handle: (y: number) => void): void =>
			scroller.addEventListener(type, ({ changedTouches }) => handle(changedTouches[0]?.clientY ?? 0), {
				passive: true,
				signal: listening.signal,
			});
		let start = Infinity;

		on("touchstart", (y) => (start = scroller.scrollTop <= 0 ? y : Infinity));
		on("touchmove", (y) => setPulled(Math.max(0, Math.min(y - start, TRIGGER_DISTANCE))));
		on("touchcancel", () => setPulled(0));
		on("touchend", (y) => {
			if (y - start >= TRIGGER_DISTANCE) refresh();
			setPulled(0);
		});
		return () => listening.abort();
	}, []);

	return (
		<View ref={wrapper} style={[style, styles.wrapper]}>
			{children}
			{pulled > 0 && (
				<View style={[styles.sign, { top: pulled / 2 - 24, opacity: pulled / TRIGGER_DISTANCE }]}>
					<Icon name="refresh-circle" size={36} tone="accentIcon" />
				</View>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	wrapper: { flex: 1 },
	sign: { position: "absolute", alignSelf: "center", pointerEvents: "none" },
});
