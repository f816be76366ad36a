export const EXIT_PIN_LENGTH = 4;
