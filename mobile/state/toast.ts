import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'good' | 'bad' | 'info';
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'good', action?: Toast['action']): void {
  useToast.setState({ toast: { message, tone, action } });
}
