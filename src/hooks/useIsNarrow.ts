import { useWindowDimensions } from 'react-native';

/** In points at normal text size. */
const MIN_REGULAR_WIDTH = 350;

/** Whether a small phone or large text leaves a row too little width for all of its columns. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
