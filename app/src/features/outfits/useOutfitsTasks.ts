export function useOutfitsTasks(): void {}
