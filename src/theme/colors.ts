const sharedColors = {
  action: '#10b981',
  onAction: '#04241c',
  danger: '#dc2626',
  onDanger: '#ffffff',
  warning: '#f59e0b',
  onWarning: '#2b1700',
  route: '#2563eb',
  routeCasing: '#ffffff',
  stale: '#5f6877',
  backdrop: '#030712a6',
  mediaBackground: '#000000',
  mediaScrim: '#00000073',
  onMedia: '#ffffff',
  panel: '#0a1a14',
  panelRaised: '#1c2b25',
  panelText: '#fafaf7',
  panelTextSecondary: '#a9bab2',
};

export const lightColors = {
  ...sharedColors,
  background: '#f8fafb',
  card: '#ffffff',
  surface: '#edf0f4',
  border: '#e5e8ed',
  borderStrong: '#c5ccd6',
  text: '#111827',
  textSecondary: '#566070',
  textInverse: '#ffffff',
  accent: '#047857',
  accentTint: '#ecfdf5',
  error: '#c81e1e',
  errorTint: '#fef2f2',
  warningText: '#854108',
  warningTint: '#fef3c7',
  info: '#1d4ed8',
  infoTint: '#eff6ff',
  favourite: '#d97706',
  gold: '#946200',
  silver: '#5b6779',
  bronze: '#a8480f',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0f1729',
  card: '#162032',
  surface: '#222e44',
  border: '#253147',
  borderStrong: '#41506a',
  text: '#f1f5f9',
  textSecondary: '#9fb0c6',
  textInverse: '#0f1729',
  accent: '#34d399',
  accentTint: '#0c3329',
  error: '#f87171',
  errorTint: '#3b1620',
  warningText: '#fbbf24',
  warningTint: '#382a0b',
  info: '#93c5fd',
  infoTint: '#172a52',
  favourite: '#fbbf24',
  gold: '#fbbf24',
  silver: '#cbd5e1',
  bronze: '#f0975a',
};

/** The swatches offered for a category. Each stays distinct on desert terrain. */
export const CATEGORY_COLORS = {
  orange: '#c2410c',
  blue: '#1d4ed8',
  violet: '#7c3aed',
  teal: '#0f766e',
  red: '#b91c1c',
  pink: '#be185d',
  green: '#4d7c0f',
  yellow: '#facc15',
  sky: '#38bdf8',
  brown: '#78350f',
} as const;

/** The landscape drawn for an event that has no cover. */
export const DUNE_COLORS = { sky: '#f3dfba', far: '#e2bf8a', middle: '#cc9f66', near: '#a97847' };
