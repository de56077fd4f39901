module.exports = (api) => ({
	presets: ["babel-preset-expo"],
	// Jest can't run import() as it is.
	plugins: api.env("test") ? ["@babel/plugin-transform-dynamic-import"] : [],
});
