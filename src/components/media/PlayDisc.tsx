import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { Icon } from '../ui';

/** The play symbol over a poster or a paused video. The control around it has the label. */
export function PlayDisc() {
  return (
    <View style={useStyles().disc}>
      <Icon name="play" size={28} color="onMedia" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    // Centres the triangle optically.
    paddingLeft: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaScrim,
  },
}));
