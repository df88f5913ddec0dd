import { CARE_MESSAGE } from '@journal/core/follow-up/messages.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCore, useStore } from '../core-context';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { SupportSheet } from './SupportSheet';

export function CareSheet(): ReactElement | null {
  const { careMessage, practice } = useCore();
  const showing = useStore(careMessage.showing);
  const reflecting = useStore(practice.session, (session) => session?.status === 'reflecting');
  if (!showing) return null;
  return (
    <SupportSheet
      opening={showing === 'first' ? CARE_MESSAGE.opening : CARE_MESSAGE.again}
      onClose={careMessage.dismiss}
    >
      <Text variant="caption" tone="soft">
        {CARE_MESSAGE.nobodyContacted}
      </Text>
      <View>
        <Button kind="outline" label={reflecting ? 'Keep writing' : 'Close'} onPress={careMessage.dismiss} />
        <Button kind="quiet" tone="soft" label="That’s not what I meant" onPress={careMessage.dismiss} />
      </View>
    </SupportSheet>
  );
}
