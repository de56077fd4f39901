import type * as Phone from "./systemNotifications";

// In a browser, messages show only inside the app, which needs no permission.

export const prepareSystemNotifications: typeof Phone.prepareSystemNotifications = async () => undefined;
export const askSystemPermission: typeof Phone.askSystemPermission = async () => "granted";
export const readSystemPermission: typeof Phone.readSystemPermission = async () => null;
export const showSystemNotification: typeof Phone.showSystemNotification = async () => undefined;
export const openSystemSettings: typeof Phone.openSystemSettings = null;
export const onNotificationTap: typeof Phone.onNotificationTap = () => () => undefined;
