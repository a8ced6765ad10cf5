import { View } from 'react-native';
import type { useOutOfView } from '@hooks/common/useOutOfView';
import { Button } from '@components/controls/Button';

/** Holds the place of a page's lower part. Its button is for those who read without scrolling. */
export function UndrawnPart({ draw, standIn }: ReturnType<typeof useOutOfView>) {
  return (
    <View {...standIn}>
      <Button compact variant="plain" label="Show more" onPress={draw} />
    </View>
  );
}
