export const useUnreadTotal = (): number => 0;
