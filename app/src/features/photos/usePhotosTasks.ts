export function usePhotosTasks(): void {}
