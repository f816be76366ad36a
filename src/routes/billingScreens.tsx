export const billingScreens = null;
