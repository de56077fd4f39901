const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, not at start-up, which gets saved prices on screen sooner.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) =>
	// The flags' folder has a package.json of its own, which hides the single flags from Metro but not from Node.
	name.startsWith("country-flag-icons/")
		? { type: "sourceFile", filePath: require.resolve(name) }
		: context.resolveRequest(context, name, platform);

module.exports = config;
