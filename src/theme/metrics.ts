export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(15, 23, 41, 0.06)' },
  floating: { boxShadow: '0 2px 8px rgba(15, 23, 41, 0.22)' },
} as const;
