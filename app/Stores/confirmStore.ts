import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** The question on the Confirm sheet. It is kept here because route params hold no functions. */
export const useConfirmStore = create<{
  asked?: Question & { answer: (confirmed: boolean) => void };
}>(() => ({}));
