import { FadeIn, LinearTransition } from 'react-native-reanimated';

// Reanimated skips these animations under Reduce Motion.
export const SHORT_ANIMATION_MS = 180;
export const ROW_ENTERING = FadeIn.duration(SHORT_ANIMATION_MS);
export const ROW_TRANSITION = LinearTransition.duration(SHORT_ANIMATION_MS);
