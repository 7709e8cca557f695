// Text limits count UTF-16 code units.
export const MAX_EXPRESSION_LENGTH = 1000;
export const MAX_GROUP_DEPTH = 50;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_SESSION_NAME_LENGTH = 30;
export const MAX_TEMPLATE_NAME_LENGTH = 40;

export const VISIBLE_DIGIT_COUNT = 15;
export const CARRIED_DIGIT_COUNT = 34;
export const MAX_EXPONENT = 999;
export const MAX_DECIMAL_PLACES = 8;

export const MAX_HISTORY_ENTRY_COUNT = 1000;
export const MAX_UNDO_STEP_COUNT = 50;
export const MAX_SESSION_COUNT = 10;
export const FREE_SLOT_COUNT = 3;
export const PREMIUM_SLOT_COUNT = 6;
