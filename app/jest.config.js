const onPlatform = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch: ["<rootDir>/test/**/*.test.ts?(x)"],
	resolver: "react-native-worklets/jest/resolver.js",
	setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/setup.ts"],
	// Nearly every package here ships code that Node can't run as it is.
	transformIgnorePatterns: [
		"node_modules/(?!.*(react-native|expo|navigation|flash-list|gorhom|redux|immer|flag-icons|web3icons|uuid))",
	],
	moduleNameMapper: {
		"^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
		"^react-native-gesture-handler/ReanimatedSwipeable$":
			"react-native-gesture-handler/src/components/ReanimatedSwipeable",
	},
});

module.exports = { projects: [onPlatform("ios"), onPlatform("android")], testTimeout: 400_000 };
