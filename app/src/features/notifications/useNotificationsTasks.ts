export function useNotificationsTasks(): void {}
