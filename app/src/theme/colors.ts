const SHARED = {
	accentFill: "#F07400",
	accentFillEnd: "#FF9A3D",
	goldFill: "#C99A2E",
	onFill: "#0F1419",
	thumb: "#FFFFFF",
	scrim: "rgba(0, 0, 0, 0.55)",
	glow: "rgba(240, 116, 0, 0.45)",
};

export const LIGHT = {
	...SHARED,
	page: "#F7F7F8",
	header: "#F0F0F0",
	card: "#FFFFFF",
	raised: "#FFFFFF",
	well: "#EFEFF1",
	text: "#0F1419",
	secondary: "#5C5F63",
	hairline: "#E0E0E0",
	accent: "#A34F00",
	accentIcon: "#DC6A00",
	accentTint: "#FEF1E5",
	gold: "#80621D",
	goldTint: "#F9F3E3",
	rising: "#047552",
	risingTint: "#E6F4EE",
	falling: "#C51E19",
	fallingTint: "#FCECEB",
	warningFill: "#FFF3E6",
	warning: "#A04A00",
	inactive: "#6C6D70",
	shadow: "rgba(0, 0, 0, 0.07)",
};

export type Colors = typeof LIGHT;
export type Tone = keyof Colors;

export const DARK: Colors = {
	...SHARED,
	page: "#1A1F25",
	header: "#0F1419",
	card: "#1F262E",
	raised: "#232A32",
	well: "#14191F",
	text: "#FFFFFF",
	secondary: "#8E9092",
	hairline: "#2E353D",
	accent: "#F07400",
	accentIcon: "#F07400",
	accentTint: "#2E2114",
	gold: "#D9AE4A",
	goldTint: "#2A2518",
	rising: "#05C46B",
	risingTint: "#12302A",
	falling: "#FF5151",
	fallingTint: "#2F1B20",
	warningFill: "#2A1A0F",
	warning: "#FFB978",
	inactive: "#8E9092",
	shadow: "rgba(0, 0, 0, 0.25)",
};

/** The drawn marks of gold and of the other metals, alike in both themes. */
export const METAL_SHADES = {
	gold: { ground: "#FBEFCB", face: "#E9B93F", shine: "#F8DC85", edge: "#A87A14" },
	silver: { ground: "#EDEFF2", face: "#B9C0C9", shine: "#DDE2E8", edge: "#77818D" },
	platinum: { ground: "#E3EDF3", face: "#9DB4C4", shine: "#CBDAE4", edge: "#5B7688" },
	palladium: { ground: "#EFEAE4", face: "#B5A898", shine: "#D9D0C4", edge: "#796C5B" },
};

/** The slices of a chart. */
export const SERIES = ["#F07400", "#2F80ED", "#C99A2E", "#12A594", "#9B51E0", "#8E9092"];
