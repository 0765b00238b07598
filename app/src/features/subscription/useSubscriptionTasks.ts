export function useSubscriptionTasks(): void {}
