const MAX_QUOTED_LENGTH = 24;

/** A user's text, cut to fit a remark. */
export const shortened = (text: string): string =>
	text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
