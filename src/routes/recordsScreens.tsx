export const recordsScreens = null;
