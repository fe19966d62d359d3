import { trigger } from 'react-native-haptic-feedback';

const ECHO_MS = 400;

const success = () => trigger('notificationSuccess');

export const haptics = {
  /** Steppers, ticks and the last seconds of a rest. */
  light: () => trigger('impactLight'),
  /** A logged set. */
  medium: () => trigger('impactMedium'),
  /** Something finished or saved. */
  success,
  /** A personal best, or the end of a rest. */
  celebrate: () => {
    success();
    setTimeout(success, ECHO_MS);
  },
};
