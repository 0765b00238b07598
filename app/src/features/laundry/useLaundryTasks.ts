export function useLaundryTasks(): void {}
