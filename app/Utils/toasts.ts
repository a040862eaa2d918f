import { AccessibilityInfo } from 'react-native';
import { hideMessage, showMessage, type MessageOptions } from 'react-native-flash-message';
import { writeFailureMessage } from './failures';

export interface ToastMessage extends MessageOptions {
  undo?: () => void;
}

const NOTICE_MS = 3000;
const TIME_TO_ACT_MS = 8000;

function show(toast: ToastMessage) {
  showMessage(toast);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showToast(message: string, undo?: () => void): void {
  show({ message, undo, duration: undo ? TIME_TO_ACT_MS : NOTICE_MS });
}

export function showFailure(message: string, undo?: () => void): void {
  show({ message, undo, type: 'danger', duration: TIME_TO_ACT_MS });
}

export function showWriteFailure(error: unknown): void {
  showFailure(writeFailureMessage(error));
}

export function hideToast(): void {
  hideMessage();
}
