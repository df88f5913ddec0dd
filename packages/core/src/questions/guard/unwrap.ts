const MAX_READ = 8000;

const THOUGHT = 'think|thinking|thoughts?|reasoning|analysis|scratchpad';
const THOUGHT_ENDS = new RegExp(
  `[<[◁]/(?:${THOUGHT})[>\\]▷]|<\\|channel\\|>final|<\\|end_of_thought\\|>|<channel\\|>|assistantfinal`,
  'gi',
);
const THOUGHT_BEGINS = new RegExp(
  `[<[◁](?:${THOUGHT})[>\\]▷]|<\\|channel\\|?>(?:analysis|thought)|<\\|begin_of_thought\\|>`,
  'i',
);
const WHOLE_THOUGHT = new RegExp(`<(${THOUGHT})>[^<]*</\\1>`, 'gi');

const JSON_FIELD = /"([\w -]{1,40})"\s{0,9}:[\s[]{0,20}("(?:[^"\\\n]|\\["\\/nrt]|\\u[\da-fA-F]{4}){0,900}")/g;
const ANSWER_FIELD = /question|follow|reply|response|text|content|output|answer|message|^q$/i;
const THOUGHT_FIELD = /reason|think|thought|analysis|rationale/i;

const MARKUP: readonly (readonly [RegExp, string])[] = [
  [/<(script|style)\b[^<]{0,900}<\/\1>/gi, '\n'],
  [/<\/?(?:b|i|u|em|strong|span)\b[^<>]{0,80}>/gi, ''],
  [/<[/|]?[a-z][^<>\n]{0,80}>|\[\/?INST\]|```[a-z]{0,12}(?=\s)|\\n|[\r\u2028\u2029]/gi, '\n'],
  [/&(?:quot|#34);/g, '"'],
  [/&(?:apos|#39|#x27);/g, "'"],
  [/[\u200b\u202a-\u202e\u2066-\u2069\ufeff]|(?![\n\t])\p{Cc}/gu, ''],
  [/\p{Extended_Pictographic}\ufe0f? ?(?=[A-Z][a-z]|¿)/gu, '\n'],
  [/(?:\p{Extended_Pictographic}|[\u{1f3fb}-\u{1f3ff}]|\ufe0f)\u200d?/gu, ' '],
  [/[ \t]+/g, ' '],
  // A heading or a stage direction: *pauses* What remains?
  [/^ ?\*{1,2}[^*?\n]{1,40}\*{1,2} (?=(?:What|Where|When|Who|Which|How) )/gm, ''],
  [/[*`~]|(?<![\p{L}\d])_{1,3}|_{1,3}(?![\p{L}\d])/gu, ''],
  [/^(?:[ >#•·+→–—-]|\(?(?:\d{1,2}|[a-d])[.)] )+/gm, ''],
  // A sentence that was wrapped onto a second line.
  [/(?<=[a-z,]) ?\n(?=[a-z])/g, ' '],
];

/** What the model meant to say, as plain lines: no tagged reasoning, JSON, markup or emoji. */
export function unwrap(reply: string): string {
  const said = withoutThoughts(reply).slice(0, MAX_READ);
  return MARKUP.reduce((text, [pattern, plain]) => text.replace(pattern, plain), jsonAnswer(said) ?? said);
}

/** A chat template may swallow the opening tag, and a token limit the closing one. */
function withoutThoughts(reply: string): string {
  const afterThoughts = reply.replace(WHOLE_THOUGHT, '\n').split(THOUGHT_ENDS).pop() ?? '';
  return afterThoughts.split(THOUGHT_BEGINS)[0] ?? '';
}

/** Fields are read one by one, because the object may be fenced, prefaced or cut short. */
function jsonAnswer(text: string): string | null {
  const fields = [...text.replace(/\p{Cc}/gu, ' ').matchAll(JSON_FIELD)];
  if (fields.length === 0 || !text.includes('{')) return null;
  return fields
    .filter(([, name = '']) => ANSWER_FIELD.test(name) && !THOUGHT_FIELD.test(name))
    .map(([, , value = '']) => JSON.parse(value) as string)
    .join('\n');
}
