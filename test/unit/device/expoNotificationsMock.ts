// Replaces expo-notifications, which needs its native modules on import.
// The constants have the library's values.

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const AndroidNotificationVisibility = { PUBLIC: 1 };
export const PermissionStatus = { GRANTED: 'granted' };
export const SchedulableTriggerInputTypes = {
    DATE: 'date',
    TIME_INTERVAL: 'timeInterval',
    WEEKLY: 'weekly',
};

export const addNotificationResponseReceivedListener = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getAllScheduledNotificationsAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getPermissionsAsync = jest.fn();
export const getPresentedNotificationsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationCategoryAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
