export function useTripsTasks(): void {}
