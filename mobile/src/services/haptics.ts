import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  select: () => trigger('selection'),
  press: () => trigger('impactMedium'),
  success: () => trigger('notificationSuccess'),
  warning: () => trigger('notificationWarning'),
};
