export const practiceScreens = null;
