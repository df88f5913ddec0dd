const OPEN = /^(?:what|where|when|who|whose|which|how)\b/i;
const ADVICE = /^(?:what if you|how about)\b/i;

/** The one open question that a model's reply holds, or null when it has none fit to show. */
export function guardReply(reply: string, reflection = ''): string | null {
  const sentences = reply.split(/(?<=[.!?])\s+/).map((sentence) => sentence.trim());
  const fit = (text: string): boolean =>
    text.endsWith('?') && OPEN.test(text) && !ADVICE.test(text) && text !== reflection;
  return sentences.find((text) => fit(text) && text.split(/\s+/).length <= 40) ?? null;
}
