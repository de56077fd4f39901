export const opensOnMarkets = (): boolean => /^\/(app\/?(markets\/?)?)?$/.test(window.location.pathname);
