import { View } from 'react-native';

import { createStyles, radius } from '../../theme';

/** The bar that shows that a sheet can be dragged. */
export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
}));
