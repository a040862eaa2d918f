import { useRef, useState } from 'react';
import { ButtonRow } from '@Components/SettingRow';
import { ACCOUNT } from '@Constants/Wording/account';
import { useConfirm } from '@Hooks/useConfirm';
import { requestDeletion, signOut, unsavedWork } from '@Stores/accountStore';
import { showFailure, showToast } from '@Utils/toasts';

/** What signing out now would lose, or undefined if nothing. */
function lossWarning(): Promise<string | undefined> {
  return unsavedWork().then(
    ({ pending, drafts }) =>
      pending + drafts > 0 ? ACCOUNT.signOutMessage(pending, drafts) : undefined,
    () => ACCOUNT.signOutUnsure,
  );
}

export function LeavingRows() {
  const confirm = useConfirm();
  const [deleting, setDeleting] = useState(false);
  const underWay = useRef(false);

  /** A second tap must not start wiping a diary that the first is still closing. */
  function once(work: () => Promise<void>) {
    if (underWay.current) return;
    underWay.current = true;
    void work().finally(() => (underWay.current = false));
  }

  async function leave() {
    const message = await lossWarning();
    const question = { title: ACCOUNT.signOutTitle, confirmLabel: ACCOUNT.signOutAnyway };
    if (!message || (await confirm({ ...question, message, destructive: true }))) await signOut();
  }

  async function erase() {
    const confirmed = await confirm({
      title: ACCOUNT.deletionTitle,
      message: ACCOUNT.deletionMessage,
      confirmLabel: ACCOUNT.confirmDeletion,
      destructive: true,
    });
    if (!confirmed) return;
    setDeleting(true);
    await requestDeletion().then(
      () => showToast(ACCOUNT.deleted),
      (error: Error) => showFailure(error.message),
    );
    setDeleting(false);
  }

  return (
    <>
      <ButtonRow
        icon="log-out-outline"
        title={ACCOUNT.signOut}
        disabled={deleting}
        onPress={() => once(leave)}
      />
      <ButtonRow
        isDanger
        icon="trash-outline"
        title={ACCOUNT.requestDeletion}
        hint={deleting ? ACCOUNT.deleting : undefined}
        disabled={deleting}
        onPress={() => once(erase)}
      />
    </>
  );
}
