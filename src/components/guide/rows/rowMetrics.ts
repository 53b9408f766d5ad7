export const ROW_BADGE_SIZE = 36;
