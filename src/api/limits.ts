/** The server's limits on fields that several forms have. */

export const MAX_NAME_LENGTH = 120;
export const MAX_MULTILINE_TEXT_LENGTH = 4000;
export const MAX_PHONE_LENGTH = 32;
export const MAX_RACE_NUMBER_DIGITS = 4;
