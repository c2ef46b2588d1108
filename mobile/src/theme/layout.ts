export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24 } as const;
export const radius = { chip: 4, card: 10, sheet: 20, pill: 999 } as const;
export const TOUCH_TARGET = 44;

export type SpacingName = keyof typeof spacing;
