export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const RADIUS = { control: 12, card: 16, sheet: 24, full: 999 } as const;

export const BUTTON_HEIGHT = 54;
export const TOUCH_TARGET_SIZE = 48;
