import { VOICE_MESSAGES, type VoiceProblem } from '@journal/core/voice/messages.ts';
import type { ReactElement, ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useCore, useStore } from '../core-context';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const DOWNLOAD_MESSAGES = {
  offered: VOICE_MESSAGES['needs-download'],
  running: 'Your language is downloading.',
  'handed-over': 'Your device will download your language in its own time, often once it is on Wi-Fi.',
  failed: 'Your language could not be downloaded. Check the connection and try again.',
};

interface VoiceNoticeProps {
  problem: VoiceProblem;
  /** What the problem means on this screen. */
  then?: string;
  alert?: boolean;
  /** More buttons. */
  children?: ReactNode;
}

/** Why speech cannot be had, with the cure where there is one. */
export function VoiceNotice({ problem, then, alert, children }: VoiceNoticeProps): ReactElement | null {
  const { model } = useCore().voice;
  const status = useStore(model);
  let message = VOICE_MESSAGES[problem];
  let cure: ReactNode = null;

  if (problem === 'needs-download') {
    if (status?.kind !== 'downloadable') return null;
    message = DOWNLOAD_MESSAGES[status.download];
    if (status.download !== 'running')
      cure = <Button kind="quiet" label="Download" onPress={model.download} />;
  } else if (problem === 'denied' && Platform.OS === 'web') {
    // A page cannot open the browser's settings.
    message += ' Allow it in the site settings, beside the address bar.';
  } else if (problem === 'denied') {
    cure = <Button kind="quiet" role="link" label="Open settings" onPress={() => Linking.openSettings()} />;
  }

  return (
    <Notice alert={alert} message={then ? `${message} ${then}` : message}>
      {(cure || children) && (
        <>
          {cure}
          {children}
        </>
      )}
    </Notice>
  );
}
