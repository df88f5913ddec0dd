import type { World } from '@journal/core/core.ts';
import type { StorageFault } from '@journal/core/storage/database.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCore, useStore } from '../../core-context';
import { Notice } from '../../ui/Notice';
import { column, space } from '../../ui/theme';
import { RescueAction } from './RescueAction';

const MESSAGES: Record<StorageFault, string> = {
  full: 'This device is full, so the last change was not saved. Your words are still on the screen. Free some space and try again.',
  damaged:
    'Part of the journal cannot be read. Nothing has been deleted. Save a copy of what can still be read.',
  failed:
    'The last change was not saved, perhaps for lack of space. Your words are still on the screen. Try again.',
};

export function FaultBanner({ world }: { world: World }): ReactElement | null {
  const fault = useStore(useCore().db.fault);
  const { top } = useSafeAreaInsets();
  if (!fault) return null;
  return (
    <View style={[column, { paddingTop: Math.max(top, space.m), gap: space.s }]}>
      <Notice alert message={MESSAGES[fault]} />
      {fault === 'damaged' && <RescueAction world={world} />}
    </View>
  );
}
