export * from './colors';
export * from './contrast';
export * from './metrics';
export * from './ThemeProvider';
export * from './typography';
