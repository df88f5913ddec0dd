import {
  getLlama,
  LlamaGrammarEvaluationState,
  LlamaLogLevel,
  resolveChatWrapper,
  TokenBias,
  type LlamaModel,
  type ChatHistoryItem,
  type Token,
} from 'node-llama-cpp';
import type { Message } from '../instruction.ts';
import { grammarOf, withoutLead, type Shape } from './grammar.ts';

/** Room for one entry and its reply, after the instruction and the examples. */
const ENTRY_CONTEXT = 384;
/** Enough for a question in a script that the model spells byte by byte. */
const MAX_REPLY_TOKENS = 128;
/** llama.cpp cannot be interrupted inside a batch, so long reads go in steps. */
const READ_STEP = 128;

export interface Runtime {
  countTokens(text: string): number;
  /** One call at a time. Gives the likeliest text of that shape, up to its question mark. */
  write(entry: Message, shape: Shape, signal: AbortSignal): Promise<string>;
  /** Drops the last entry, keeping only the instruction and the examples. */
  forget(): Promise<void>;
  close(): Promise<void>;
}

interface RuntimeOptions {
  file: string;
  threads: number;
  instruction: string;
  examples: readonly Message[];
  signal: AbortSignal;
}

/** Loads a GGUF file and reads the instruction and examples once, so that a request pays only for its own words. */
export async function openRuntime({
  file,
  threads,
  instruction,
  examples,
  signal,
}: RuntimeOptions): Promise<Runtime> {
  const llama = await getLlama({
    build: 'never',
    skipDownload: true,
    maxThreads: threads,
    // llama.cpp's messages can quote a grammar, and ours hold the writer's words.
    logLevel: LlamaLogLevel.disabled,
  });
  try {
    const model = await llama.loadModel({ modelPath: file, loadSignal: signal });
    const chat = resolveChatWrapper(model);
    const tokensOf = (entry: Message, lead = ''): Token[] => {
      const chatHistory: ChatHistoryItem[] = [
        { type: 'system', text: instruction },
        ...[...examples, entry].map(historyItem),
        { type: 'model', response: [lead] },
      ];
      return chat.generateContextState({ chatHistory }).contextText.tokenize(model.tokenizer);
    };

    const blank = tokensOf({ role: 'user', content: 'Prompt:' });
    const context = await model.createContext({
      contextSize: blank.length + ENTRY_CONTEXT,
      threads,
      flashAttention: false,
    });
    const sequence = context.getSequence();
    for (let at = 0; at < blank.length; at += READ_STEP) {
      signal.throwIfAborted();
      await sequence.evaluateWithoutGeneratingNewTokens(blank.slice(at, at + READ_STEP));
    }

    return {
      countTokens: (text) => model.tokenize(text).length,
      async write(entry, shape, signal) {
        const { lead, rest } = withoutLead(shape);
        const tokens = tokensOf(entry, lead);
        const grammar = await llama.createGrammar({ grammar: grammarOf(rest) });
        const options = {
          grammarEvaluationState: new LlamaGrammarEvaluationState({ model, grammar }),
          tokenBias: withoutFalseStarts(model, shape.vocabulary),
        };
        // The last token is always read afresh, since it is the one that yields the first of the reply.
        await sequence.adaptStateToTokens(tokens.slice(0, -1), false);
        const reply: Token[] = [];
        const text = (): string => lead + model.detokenize(reply, false, tokens);
        for await (const token of sequence.evaluate(tokens.slice(sequence.nextTokenIndex), options)) {
          signal.throwIfAborted();
          reply.push(token);
          if (reply.length === MAX_REPLY_TOKENS || /[?？]$/.test(text())) break;
        }
        return text();
      },
      forget: () => sequence.adaptStateToTokens(blank, false),
      close: () => llama.dispose(),
    };
  } catch (error) {
    await llama.dispose();
    throw error;
  }
}

function historyItem({ role, content }: Message): ChatHistoryItem {
  return role === 'user' ? { type: 'user', text: content } : { type: 'model', response: [content] };
}

/**
 * A grammar reads letters, so it lets "me" through as the start of "means", and the model must then finish a
 * word that it never meant. This bars every token that is only the front part of a word's real first token.
 */
function withoutFalseStarts(model: LlamaModel, vocabulary: readonly string[]): TokenBias {
  const spell = (word: string): Token[] => model.tokenize(` ${word}`, false, 'trimLeadingSpace');
  const starts = new Set(vocabulary.map((word) => spell(word)[0]));
  const fronts = new Set(vocabulary.flatMap((word) => [...word].map((_, length) => word.slice(0, length))));
  const bias = new TokenBias(model.tokenizer);
  for (const front of fronts) {
    const tokens = spell(front);
    if (tokens.length === 1 && !starts.has(tokens[0])) bias.set(tokens, 'never');
  }
  return bias;
}
