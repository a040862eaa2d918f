import { AppText, Caption } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { SYNC } from '@Constants/Wording/sync';
import { useDiary } from '@Hooks/useAccount';
import { useConfirm } from '@Hooks/useConfirm';
import { eraseKeptTexts } from '@Services/sync/erasure';
import { showWriteFailure } from '@Utils/toasts';

/** What was typed on this phone after the diary was deleted, for the user to copy. */
export function KeptTexts({ texts }: { texts: string[] }) {
  const diary = useDiary();
  const confirm = useConfirm();

  async function erase() {
    if (await confirm(SYNC.kept.question)) await eraseKeptTexts(diary).catch(showWriteFailure);
  }

  return (
    <Card role="group" aria-label={SYNC.kept.heading}>
      <Caption>{SYNC.kept.hint}</Caption>
      {texts.map((text) => (
        <AppText key={text} selectable>
          {text}
        </AppText>
      ))}
      <Button kind="danger" label={SYNC.kept.erase} onPress={erase} />
    </Card>
  );
}
