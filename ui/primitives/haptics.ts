import * as Haptics from 'expo-haptics';

/** A phone with no motor refuses, and nothing is lost. */
const ignore = () => {};

export const haptics = {
  /** A toggle, a choice or one step of a reorder. */
  tick: (): void => void Haptics.selectionAsync().catch(ignore),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  refusal: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignore),
};
