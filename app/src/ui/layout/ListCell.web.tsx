import { type ReactElement, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/** A browser reports a layout from a timer. By then the cell may be gone from a shorter list, and FlashList would throw. */
export const ListCell = ({ onLayout, ...rest }: ViewProps): ReactElement => {
	const latest = useRef(onLayout);
	useLayoutEffect(() => {
		latest.current = onLayout;
		return () => {
			latest.current = undefined;
		};
	}, [onLayout]);
	return <View {...rest} onLayout={(event) => latest.current?.(event)} />;
};
