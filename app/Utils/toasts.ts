import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { writeFailureMessage } from './failures';

export interface ToastMessage {
  message: string;
  isFailure?: boolean;
  undo?: () => void;
  redo?: () => void;
  /** When it goes, in milliseconds since 1970. */
  until: number;
}

const NOTICE_MS = 3000;
const TIME_TO_ACT_MS = 8000;
const READING_MS_PER_CHARACTER = 70;

/** Held apart from the screen that draws it, so that a toast outlives the form that raised it. */
export const latestToast = createStore<ToastMessage | null>(() => null);

/** Takes away whichever toast is on show. */
export function hideToast(): void {
  latestToast.setState(null);
}

/** Takes this toast away, but never one that has come since. */
export function withdrawToast(toast: ToastMessage | null): void {
  if (latestToast.getState() === toast) hideToast();
}

function show(content: Omit<ToastMessage, 'until'>): ToastMessage {
  const least = content.undo || content.redo || content.isFailure ? TIME_TO_ACT_MS : NOTICE_MS;
  const duration = Math.max(least, content.message.length * READING_MS_PER_CHARACTER);
  const toast = { ...content, until: Date.now() + duration };
  latestToast.setState(toast, true);
  AccessibilityInfo.announceForAccessibility(toast.message);
  return toast;
}

export function showToast(message: string, undo?: () => void, redo?: () => void): void {
  show({ message, undo, redo });
}

export function showFailure(message: string): void {
  show({ message, isFailure: true });
}

export function showWriteFailure(error: unknown): void {
  showFailure(writeFailureMessage(error));
}
