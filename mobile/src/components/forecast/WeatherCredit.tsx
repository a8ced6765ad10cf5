import { Linking, StyleSheet } from 'react-native';
import { touch } from '@theme';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';

export function WeatherCredit() {
  return (
    <Touchable
      role="link"
      onPress={() => void Linking.openURL('https://open-meteo.com/')}
      style={styles.link}>
      <Text variant="caption" tone="soft" align="center" style={styles.words}>
        Weather data by Open-Meteo.com
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: touch.target, justifyContent: 'center', alignSelf: 'center' },
  words: { textDecorationLine: 'underline' },
});
