import { View } from 'react-native';

import { Icon } from '../components/ui';
import { createStyles, radius, shadows, spacing } from '../theme';

const BUTTON_SIZE = 58;

/** The raised disc of the centre tab. */
export function RaceTabButton() {
  const styles = useStyles();

  return (
    <View style={styles.button}>
      <Icon name="navigate" size={24} color="onAction" />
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
}));
