import { router } from 'expo-router';

/** Unlike going back, this also works on a screen that was opened by its address. */
export const backToConverter = () => router.dismissTo('/');
