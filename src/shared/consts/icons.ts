/** The Ionicons that the app may draw. The web build's font is cut down to these. */
export const ICON_NAMES = [
  'add',
  'alert-circle',
  'alert-circle-outline',
  'backspace-outline',
  'checkmark',
  'checkmark-circle-outline',
  'chevron-back',
  'chevron-down',
  'chevron-forward',
  'close',
  'cloud-offline-outline',
  'copy-outline',
  'hourglass-outline',
  'information-circle-outline',
  'pricetag-outline',
  'refresh-outline',
  'reorder-three-outline',
  'search',
  'settings-outline',
  'sync-outline',
  'trash-outline',
] as const;

export type IconName = (typeof ICON_NAMES)[number];
