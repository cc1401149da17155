import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic(): void {
  // Feedback is optional, so a failure must not affect the action that requested it.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
