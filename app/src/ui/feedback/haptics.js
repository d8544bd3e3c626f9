import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const tapGently = () => impactAsync(ImpactFeedbackStyle.Soft);
