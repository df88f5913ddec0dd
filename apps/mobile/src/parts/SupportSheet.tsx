import { CARE_MESSAGE, urgentAdvice } from '@journal/core/follow-up/messages.ts';
import { HELP_LINES, helpLineFor, type HelpLine } from '@journal/core/questions/help-lines.ts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useCore, useStore } from '../core-context';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { RadioRow } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { RADIUS, space, useColors } from '../ui/theme';
import { attempt } from './attempt';

const ELSEWHERE = 'elsewhere';
const WHEN_ASKED =
  'You can talk to a person now. You do not need the right words, and it does not have to be an emergency.';

interface SupportSheetProps {
  onClose(): void;
  /** The care message gives its own opening and its own ways to carry on. */
  opening?: string;
  children?: ReactNode;
}

export function SupportSheet({ onClose, opening, children }: SupportSheetProps): ReactElement {
  const { settings, region } = useCore();
  // Held here too, so that the right number shows even when the choice cannot be saved.
  const [picked, setPicked] = useState<string | null>(null);
  const [picking, setPicking] = useState(false);
  const saved = useStore(settings, (values) => values.helpCountry);
  const help = helpLineFor(picked ?? saved ?? region());

  function pick(country: string): void {
    setPicked(country);
    setPicking(false);
    attempt(settings.update({ helpCountry: country }));
  }

  if (picking) {
    return (
      <Sheet title="Where are you?" onClose={() => setPicking(false)}>
        <View role="radiogroup" aria-label="Country">
          {HELP_LINES.map(({ country, countryName }) => (
            <RadioRow
              key={country}
              label={countryName}
              chosen={country === help?.country}
              onPress={() => pick(country)}
            />
          ))}
          <RadioRow label="Somewhere else" chosen={!help} onPress={() => pick(ELSEWHERE)} />
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet title={opening ? CARE_MESSAGE.title : 'Someone to talk to'} onClose={onClose}>
      <Text>{opening ?? WHEN_ASKED}</Text>
      <Channels help={help} />
      <Text variant="caption">
        {urgentAdvice(help?.emergency)} {CARE_MESSAGE.trusted}
      </Text>
      <View style={styles.links}>
        {help && (
          <Contact kind="quiet" label={`Emergency: call ${help.emergency}`} url={`tel:${help.emergency}`} />
        )}
        <Button kind="quiet" label="Other countries" onPress={() => setPicking(true)} />
      </View>
      {children ?? <Button kind="outline" label="Close" onPress={onClose} />}
    </Sheet>
  );
}

/** The link that is always on Reflect and on the lock screen. */
export function SupportLink(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="link"
        tone="soft"
        label="Need support now?"
        onPress={() => setOpen(true)}
        style={styles.link}
      />
      {open && <SupportSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function Channels({ help }: { help: HelpLine | undefined }): ReactElement {
  const card = [styles.card, { backgroundColor: useColors().tint }];
  if (!help) {
    return (
      <View style={card}>
        <Text variant="caption">findahelpline.com lists free help lines by country.</Text>
        <Contact label="Find a help line" url="https://findahelpline.com" />
      </View>
    );
  }
  return (
    <>
      {help.lines.map(({ name, hours, call, text }) => (
        <View key={name} style={card}>
          <View>
            <Text variant="label">{name}</Text>
            <Text variant="caption" tone="soft">
              {help.countryName} · {hours}
            </Text>
          </View>
          <View style={styles.contacts}>
            {call && <Contact label={`Call ${call}`} url={`tel:${dialled(call)}`} />}
            {text && (
              <Contact
                label={text.keyword ? `Text ${text.keyword} to ${text.number}` : `Text ${text.number}`}
                url={`sms:${dialled(text.number)}`}
              />
            )}
          </View>
        </View>
      ))}
    </>
  );
}

function Contact({ label, url, kind }: { label: string; url: string; kind?: 'quiet' }): ReactElement {
  const [failed, setFailed] = useState(false);
  if (failed) return <Notice alert message={`${label} from another phone. This device could not do it.`} />;
  return (
    <Button
      role="link"
      kind={kind}
      label={label}
      onPress={() => Linking.openURL(url).catch(() => setFailed(true))}
      style={!kind && styles.contact}
    />
  );
}

const dialled = (number: string): string => number.replace(/[^\d+*#]/g, '');

const styles = StyleSheet.create({
  card: { padding: space.m, borderRadius: RADIUS, gap: 12 },
  contacts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  contact: { flexGrow: 1, minHeight: 48, paddingHorizontal: space.m },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
    marginVertical: -space.s,
  },
  link: { alignSelf: 'center' },
});
