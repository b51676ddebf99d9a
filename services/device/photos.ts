import { Directory, File, Paths } from 'expo-file-system';

import { discard } from './discard';

export function deletePhoto(uri: string): void {
  discard(new File(uri));
}

/** Empties expo-camera's folder, where a photo stays if the app is killed while reading it. */
export function deleteLeftoverPhotos(): void {
  discard(new Directory(Paths.cache, 'Camera'));
}
