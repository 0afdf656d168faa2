/** Under the documents directory. A config plugin excludes it from iCloud backups. */
export const PHOTO_DIRECTORY_NAME = 'photos';
