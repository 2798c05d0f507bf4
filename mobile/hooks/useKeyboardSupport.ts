/** iOS and Android handle Space, and order the focus by position, themselves. */
export function useKeyboardSupport(): void {}
