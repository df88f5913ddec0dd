import type { Api } from '@journal/core/api/client.ts';
import { InboxReply, type InboxMessage } from '@journal/core/api/try-out.ts';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Row, Section } from '../ui/Rows';

const SHOWN = 5;

/** The mail that the server has sent, which under the try-out switch goes nowhere else. */
export function Inbox({ api }: { api: Api }): ReactElement {
  const [messages, setMessages] = useState<InboxMessage[]>([]);
  useEffect(() => {
    void api({ method: 'GET', path: '/try-out/inbox', reply: InboxReply }).then((inbox) => {
      if (inbox.kind === 'ok') setMessages(inbox.value.messages.slice(0, SHOWN));
    });
  }, [api]);
  return (
    <Section title="Inbox">
      {messages.length === 0 && (
        <Row label="No mail yet" detail="Sign-in mail arrives here and in the terminal." />
      )}
      {messages.map(({ to, code, link, receivedAt }) => (
        <Row
          key={receivedAt + code}
          label={code}
          detail={link ? `To ${to}. Press to open its link.` : `To ${to}.`}
          onPress={link ? () => Linking.openURL(link) : undefined}
        />
      ))}
    </Section>
  );
}
