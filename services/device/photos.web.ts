// In a browser a photo is a data URL in memory, and nothing is written.

export function deletePhoto(): void {}

export function deleteLeftoverPhotos(): void {}
