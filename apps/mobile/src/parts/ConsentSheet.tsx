import type { ConsentAnswer } from '@journal/core/follow-up/consent.ts';
import type { ReactElement } from 'react';
import { useCore, useStore } from '../core-context';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { attempt } from './attempt';

export function ConsentSheet(): ReactElement | null {
  const { consent } = useCore();
  const processor = useStore(consent.asking);
  if (!processor) return null;
  const answer = (given: ConsentAnswer) => () => attempt(consent.answer(given));
  return (
    <Sheet title="Before any words leave this phone" onClose={answer('not-now')}>
      <Text>
        For AI to write a follow-up question, your reflection, the prompt and the last few turns of this
        session are sent to {processor.name}. {processor.keeps}
      </Text>
      <Text tone="soft">
        Your voice and your archive are never sent. If you say no, the app asks its own questions, without
        limit. You can change this in Settings.
      </Text>
      <Button label="Allow AI questions" onPress={answer('granted')} />
      <Button kind="outline" label="Keep everything on my phone" onPress={answer('declined')} />
    </Sheet>
  );
}
