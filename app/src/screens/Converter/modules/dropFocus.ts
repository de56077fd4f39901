/** In a browser, a key takes the focus off the button that has it. Otherwise Enter would go to that button. */
export const dropFocus = (): void => {
	if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
};
