/** iOS and Android activate a focused control on Space themselves. */
export function useSpaceKeyActivation(): void {}
