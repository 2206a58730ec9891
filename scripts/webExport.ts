/** Where Expo's own export of the web app lies. */
export const EXPORT_FOLDER = '.build/web';

/**
 * The export has this in place of the site's path, so that one export serves a site at any path.
 * Expo would otherwise compile every module again for each.
 */
export const BASE_PATH_MARK = '/site-base-path';
