import type { Ref } from 'react';
import type { View } from 'react-native';

export const useWantsSkia = (): { wantsSkia: boolean; ref?: Ref<View> } => ({ wantsSkia: true });
