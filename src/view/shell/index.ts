export { useLaunch } from './model/useLaunch';
export { AppStack } from './ui/AppStack';
export { AppTheme } from './ui/AppTheme';
export { GestureRoot } from './ui/GestureRoot';
export { SecondTapShield } from './ui/SecondTapShield';
