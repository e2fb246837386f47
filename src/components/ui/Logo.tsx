import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

import logoImage from '../../../assets/logo.png';
import { Text } from './Text';

const APP_NAME = 'Dustline';

export function Logo({ size = 56, hasWordmark }: { size?: number; hasWordmark?: boolean }) {
  return (
    <View accessible accessibilityRole="image" accessibilityLabel={APP_NAME} style={styles.logo}>
      <Image source={logoImage} style={{ width: size, height: size, borderRadius: size * 0.23 }} />
      {hasWordmark && <Text variant="display">{APP_NAME}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
