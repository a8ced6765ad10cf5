const COVER = { width: '100%', height: '100%', objectFit: 'cover' } as const;

// In a browser expo-image draws its picture only after the screen's first frame.
export function SkyPicture({ source }: { source: { uri: string } }) {
  return <img alt="" src={source.uri} style={COVER} />;
}
