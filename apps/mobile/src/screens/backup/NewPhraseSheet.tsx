import { useState, type ReactElement } from 'react';
import { useCore } from '../../core-context';
import { PhraseWords } from '../../parts/PhraseWords';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { PhraseEntry } from './PhraseEntry';

interface NewPhraseProps {
  phrase: string;
  onKept(): void;
  onClose(): void;
}

/** Shows a new phrase, and keeps it only once it has been typed back. */
export function NewPhraseSheet({ phrase, onKept, onClose }: NewPhraseProps): ReactElement {
  const { archive } = useCore();
  const [confirming, setConfirming] = useState(false);
  // Kept here, so that a second look at the words does not clear what was typed.
  const [typed, setTyped] = useState('');

  async function confirm(words: string): Promise<string | null> {
    if (words !== phrase) return 'These are not the words that were shown.';
    await archive.phrase.adopt(phrase);
    onKept();
    return null;
  }

  return (
    <Sheet title={confirming ? 'Type the words back' : 'Write these words down'} onClose={onClose}>
      {confirming ? (
        <>
          <Text tone="soft">Just this once, to be sure of your copy. Later backups take one tap.</Text>
          <PhraseEntry action="Confirm and back up" typed={typed} onType={setTyped} onPhrase={confirm} />
          <Button kind="quiet" label="Show the words again" onPress={() => setConfirming(false)} />
        </>
      ) : (
        <>
          <Text tone="soft">
            They are the only key to your backups. Keep them away from this device. If they are lost, nobody
            can open a backup for you.
          </Text>
          <PhraseWords phrase={phrase} />
          <Button label="I have written them down" onPress={() => setConfirming(true)} />
          <Button kind="quiet" label="Cancel" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
