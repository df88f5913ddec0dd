import { HISTORY_TURNS, type DeepenRequest } from '@journal/core/api/deepen.ts';
import { APICallError, generateText, type LanguageModel } from 'ai';
import { CARE_SIGNAL, entryMessage, exampleMessages, instruction, type Message } from './instruction.ts';
import type { Answer, QuestionModel } from './question-model.ts';
import type { HostedSettings } from './settings.ts';

/** A question needs about 40, but a model that cannot stop reasoning spends from the same budget. */
const MAX_OUTPUT_TOKENS = 400;

const SIGNALS_CARE = new RegExp(`^\\W*${CARE_SIGNAL}\\b`);
/** Hosted models answer a crisis with a help line whatever they were told. The guard would drop that as no question. */
const REFERS_TO_HELP =
  /\b(?:(?:call|text|dial|contact|reach)\b[^.?]{0,40}\b(?:988|116 ?123|samaritans|lifeline|emergency services)|(?:crisis|suicide)(?: \w+)? (?:line|lifeline|hotline|helpline))\b[^?]*?(?:[.!]|$)/i;

export async function openHostedModel(settings: HostedSettings): Promise<QuestionModel> {
  const model = await languageModel(settings);
  return {
    ai: true,
    async answer(request, signal): Promise<Answer> {
      try {
        const { text, finishReason } = await generateText({
          model,
          instructions: instruction(settings.careLine),
          messages: [...exampleMessages(settings.careLine), ...sessionMessages(request)],
          maxOutputTokens: MAX_OUTPUT_TOKENS,
          reasoning: settings.reasoning,
          // The app has Retry, and only 15 s.
          maxRetries: 0,
          abortSignal: signal,
          telemetry: { isEnabled: false },
          providerOptions: { openai: { store: false } },
        });
        if (SIGNALS_CARE.test(text) || REFERS_TO_HELP.test(text)) return { kind: 'care' };
        // A refusal does not throw, and its sentence can arrive as the text.
        return finishReason === 'stop' ? { kind: 'wrote', text } : { kind: 'failed', cause: finishReason };
      } catch (error) {
        // The SDK's errors carry the request body, so nothing but the status leaves this block.
        const status = APICallError.isInstance(error) ? error.statusCode : undefined;
        return { kind: 'failed', cause: status === undefined ? 'unreachable' : String(status) };
      }
    },
    close: async () => {},
  };
}

function sessionMessages({ prompt, turns, reflection }: DeepenRequest): Message[] {
  const messages: Message[] = [];
  let asked = prompt;
  for (const turn of turns.slice(-HISTORY_TURNS)) {
    messages.push(entryMessage(asked, turn.reflection));
    if (turn.question === null) continue;
    messages.push({ role: 'assistant', content: turn.question });
    asked = turn.question;
  }
  return [...messages, entryMessage(asked, reflection)];
}

/** Addresses are always given, or the SDKs would read their own variables and go where nobody consented to. */
async function languageModel(settings: HostedSettings): Promise<LanguageModel> {
  const { name, key: apiKey } = settings;
  switch (settings.model) {
    case 'anthropic': {
      const { createAnthropic } = await import('@ai-sdk/anthropic');
      return createAnthropic({ apiKey, baseURL: settings.url ?? 'https://api.anthropic.com/v1' })(name);
    }
    case 'openai': {
      const { createOpenAI } = await import('@ai-sdk/openai');
      return createOpenAI({ apiKey, baseURL: settings.url ?? 'https://api.openai.com/v1' })(name);
    }
    case 'openai-compatible': {
      const { createOpenAICompatible } = await import('@ai-sdk/openai-compatible');
      return createOpenAICompatible({ name: 'compatible', apiKey, baseURL: settings.url })(name);
    }
  }
}
