export { IBMPlexSansArabic_400Regular as regularFont } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
export { IBMPlexSansArabic_600SemiBold as semiboldFont } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
