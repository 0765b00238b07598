export function useWeatherTasks(): void {}
