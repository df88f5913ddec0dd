import { InboxReply, type InboxMessage } from '@journal/core/api/try-out.ts';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Row, Section } from '../ui/Rows';
import type { StandIns } from './stand-ins';

const SHOWN = 5;

export function Inbox({ api }: StandIns): ReactElement {
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);
  const look = useCallback(
    () =>
      api({ method: 'GET', path: '/try-out/inbox', reply: InboxReply }).then((reply) =>
        setMessages(reply.kind === 'ok' ? reply.value.messages.slice(0, SHOWN) : null),
      ),
    [api],
  );
  useEffect(() => void look(), [look]);

  const empty = messages ? 'No mail yet. Sign-in emails arrive here.' : 'The inbox could not be reached.';
  return (
    <Section title="Local inbox">
      {messages?.map(({ to, code, link, receivedAt }) => (
        <Row
          key={receivedAt + code}
          label={to}
          detail={link ? `Code ${code}. Press to open the link.` : `Code ${code}`}
          onPress={link ? () => Linking.openURL(link) : undefined}
        />
      ))}
      <Row
        label="Check for mail"
        detail={messages?.length ? undefined : empty}
        tone="accent"
        icon={null}
        onPress={look}
      />
    </Section>
  );
}
