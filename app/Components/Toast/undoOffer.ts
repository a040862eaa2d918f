import type { SlotChange } from '@Core/slotChanges';
import { isSameAddress, type SlotAddress } from '@Core/slots';
import type { DayStore } from '@Stores/dayStore';
import { writeFailureMessage } from '@Utils/failures';
import { hideToast as hideMessage, showFailure, showToast } from '@Utils/toasts';

let offered: SlotChange[] = [];
const listeners = new Set<(address: SlotAddress) => void>();

/** Shows a toast whose Undo stores `changes`. */
export function offerUndo(days: DayStore, message: string, changes: SlotChange[]): void {
  offered = changes;
  showToast(message, function undo() {
    offered = [];
    days.change(changes).catch((error: unknown) => showFailure(writeFailureMessage(error), undo));
    for (const { address } of changes) listeners.forEach((listener) => listener(address));
  });
}

/** Once a slot has been typed in again, undoing what came before would overwrite that. */
export function withdrawUndo(address?: SlotAddress): void {
  if (!offered.some((change) => !address || isSameAddress(change.address, address))) return;
  offered = [];
  hideMessage();
}

/** Tells an open editor which slots an Undo has changed. */
export function onUndo(listener: (address: SlotAddress) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
