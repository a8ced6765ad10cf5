import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

/** A bundled picture that covers its parent. */
export function SkyPicture({ source }: { source: { uri: string } }) {
  return <Image source={source} contentFit="cover" style={StyleSheet.absoluteFill} />;
}
