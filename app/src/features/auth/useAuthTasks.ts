export function useAuthTasks(): void {}
