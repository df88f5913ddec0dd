import { TEST_STORE_EVENTS, type TestStoreEvent } from '@journal/core/api/try-out.ts';
import type { ReactElement } from 'react';
import { useCore, useStore } from '../core-context';
import { useOutcome } from '../parts/use-outcome';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row, Section, SwitchRow } from '../ui/Rows';
import type { StandIns } from './stand-ins';
import { SwitchChoices } from './SwitchChoices';
import { PURCHASE_RESULTS, RESTORE_RESULTS } from './switches';

const EVENT_LABELS: Record<TestStoreEvent, string> = {
  renew: 'Renew',
  cancel: 'Stop renewing',
  grace: 'Fail a payment',
  expire: 'Expire',
  refund: 'Refund',
  outage: 'Store outage',
};
const NO_SERVER =
  'The test store did not answer. It needs a server in try-out mode, and Offline switched off.';

export function StoreTools({ shop, switches }: StandIns): ReactElement {
  const { account } = useCore();
  const { purchase, restore, held, awaitingApproval } = useStore(switches);
  const premium = useStore(account.plan, (plan) => plan.premium);
  const { result: note, run } = useOutcome<string>();

  async function send(event: TestStoreEvent): Promise<string> {
    const sent = await shop.send(event);
    await account.recheck();
    return sent ? `Sent: ${EVENT_LABELS[event]}.` : NO_SERVER;
  }

  async function subscribe(): Promise<string | null> {
    const { offers } = await account.catalogue();
    if (typeof offers !== 'string') await shop.sell(offers[0].id);
    await account.recheck();
    return account.plan.get().premium ? null : NO_SERVER;
  }

  async function unsubscribe(): Promise<string> {
    return held ? send('expire') : 'This Premium was bought on another device. End it there, or sign out.';
  }

  return (
    <Section title="Test store">
      <SwitchRow
        label="Premium"
        detail="Buys or ends a test subscription. No money is involved."
        value={premium}
        onChange={(on) => run(on ? subscribe : unsubscribe)}
      />
      <SwitchChoices
        label="A purchase"
        positions={PURCHASE_RESULTS}
        chosen={purchase}
        onChoose={(chosen) => switches.update({ purchase: chosen })}
      />
      {awaitingApproval !== null && (
        <Row label="Approve the pending purchase" tone="accent" icon={null} onPress={shop.approve} />
      )}
      <SwitchChoices
        label="On Restore, the store"
        positions={RESTORE_RESULTS}
        chosen={restore}
        onChoose={(chosen) => switches.update({ restore: chosen })}
      />
      {held && (
        <Notice alert message={note ?? 'Send an event about this device’s subscription.'}>
          {TEST_STORE_EVENTS.map((event) => (
            <Button
              key={event}
              kind="quiet"
              label={EVENT_LABELS[event]}
              onPress={() => run(() => send(event))}
            />
          ))}
        </Notice>
      )}
      {!held && note !== null && <Notice alert message={note} />}
    </Section>
  );
}
