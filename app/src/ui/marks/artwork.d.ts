// These packages ship their single drawings without types.
declare module "country-flag-icons/string/1x1/*" {
	const svg: string;
	export default svg;
}

declare module "@web3icons/core/svgs/tokens/background/*" {
	const svg: string;
	export default svg;
}
