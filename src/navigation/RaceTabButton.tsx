import { View } from 'react-native';

import { Icon } from '../components/ui';
import { useSharing } from '../hooks/useSharing';
import { createStyles, radius, shadows, spacing } from '../theme';

const BUTTON_SIZE = 58;

/** The raised disc of the centre tab. It turns amber while the position is shared. */
export function RaceTabButton() {
  const styles = useStyles();
  const isSharing = useSharing((state) => state.active !== null);

  return (
    <View style={[styles.button, isSharing && styles.sharing]}>
      <Icon
        name={isSharing ? 'radio' : 'navigate'}
        size={24}
        color={isSharing ? 'onWarning' : 'onAction'}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    marginTop: -spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.action,
    ...shadows.floating,
  },
  sharing: { backgroundColor: colors.warning },
}));
