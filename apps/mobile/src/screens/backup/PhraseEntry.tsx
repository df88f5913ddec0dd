import { readPhrase, type Phrase } from '@journal/core/archive/transfer/phrase.ts';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';

interface PhraseEntryProps {
  action: string;
  disabled?: boolean;
  typed: string;
  onType(typed: string): void;
  /** Answers with what is wrong, if the words are a phrase but not the one wanted. */
  onPhrase(phrase: Phrase): Promise<string | null>;
}

export function PhraseEntry({ action, disabled, typed, onType, onPhrase }: PhraseEntryProps): ReactElement {
  const [error, setError] = useState<string | null>(null);

  async function submit(): Promise<void> {
    const read = readPhrase(typed);
    setError(read.kind === 'mistyped' ? read.explanation : await onPhrase(read.phrase));
  }

  return (
    <>
      <Field
        multiline
        label="Your twelve words"
        value={typed}
        error={error}
        onChangeText={(text) => {
          onType(text);
          setError(null);
        }}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
      />
      <Button label={action} disabled={disabled} onPress={submit} />
    </>
  );
}
