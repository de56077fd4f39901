const { openSync } = require("fontkit");

/** Each character's width in ems. It is read here because fontkit needs a TextDecoder that Expo replaces in tests. */
const advancesOf = (weight) => {
	const font = openSync(require.resolve(`@expo-google-fonts/nunito-sans/${weight}/NunitoSans_${weight}.ttf`));
	return Object.fromEntries(
		font.characterSet.map((point) => [point, font.glyphForCodePoint(point).advanceWidth / font.unitsPerEm]),
	);
};
const FONT_ADVANCES = { NunitoSans_400Regular: advancesOf("400Regular"), NunitoSans_700Bold: advancesOf("700Bold") };

// Times on screen are the phone's own.
process.env.TZ = "Europe/Istanbul";

const onPlatform = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch: ["<rootDir>/test/*.test.ts"],
	resolver: "react-native-worklets/jest/resolver.js",
	setupFiles: ["react-native-gesture-handler/jestSetup"],
	globals: { FONT_ADVANCES },
	transform: {
		// jest-expo's own caller leaves the React Compiler off.
		"\\.[jt]sx?$": [
			"babel-jest",
			{ caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
		],
	},
	// Nearly every package here ships code that Node can't run as it is.
	transformIgnorePatterns: [
		"node_modules/(?!.*(react-native|expo|navigation|flash-list|gorhom|redux|immer|flag-icons|web3icons|uuid|yoga))",
	],
	moduleNameMapper: {
		"^@/(.*)$": "<rootDir>/src/$1",
		"^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
		"^react-native-gesture-handler/ReanimatedSwipeable$":
			"react-native-gesture-handler/src/components/ReanimatedSwipeable",
	},
});

const STORE = {
	...onPlatform("ios"),
	displayName: "store",
	testMatch: ["<rootDir>/test/store/*.test.ts"],
	setupFiles: ["<rootDir>/test/support/storeSetup.ts"],
};

// Without a cache, the first test waits for the whole app to be compiled.
module.exports = {
	projects: [onPlatform("ios"), onPlatform("android"), STORE],
	testTimeout: 600_000,
	workerIdleMemoryLimit: "1GB",
};
