export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 14, card: 20, pill: 24 };
export const MIN_TOUCH_SIZE = 48;
