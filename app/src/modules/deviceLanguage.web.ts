/** expo-localization would also work out number formats, which makes the browser load its locale data at start-up. */
export const deviceLanguageTag = (): string => navigator.language;
