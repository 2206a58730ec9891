// A browser downloads its fonts before the first screen, so it gets the Latin cut: a twelfth the size.
export { default as regularFont } from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-latin-400-normal.woff2';
export { default as semiboldFont } from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-latin-600-normal.woff2';
