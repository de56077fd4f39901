/** React's flag on a component that ran in this commit. DevTools reads the same one. */
const PERFORMED_WORK = 1;

const testIDsOver = (fiber) => (fiber ? [...testIDsOver(fiber.return), fiber.memoizedProps?.testID ?? []].flat() : []);

const renderedIn = (fiber) => {
	const rendered = [];
	for (let child = fiber.child; child; child = child.sibling) {
		// The stand-ins for native views are classes, and are not the app's work.
		if (child.flags & PERFORMED_WORK && !child.stateNode) rendered.push(child);
		if (child.child !== child.alternate?.child) rendered.push(...renderedIn(child));
	}
	return rendered;
};

/** `wrap` puts the app under React's Profiler. `during` lists each render that a step causes, by the testIDs over it. */
export const watchRenders = (phone) => {
	let renders = null;
	const onRender = () => {
		let root = renders && phone.view.UNSAFE_root._fiber;
		if (!root) return;
		while (root.return) root = root.return;
		for (const fiber of renderedIn(root.stateNode.current))
			renders.push({ name: fiber.type?.name ?? fiber.type?.render?.name, within: [...new Set(testIDsOver(fiber))] });
	};
	return {
		wrap: (app) => require("react").createElement(require("react").Profiler, { id: "app", onRender }, app),
		during: async (step) => {
			await phone.settle();
			renders = [];
			await step();
			await phone.settle();
			const seen = renders;
			renders = null;
			return seen;
		},
	};
};
