import { CATEGORY_LABELS } from '../../prompts/categories.ts';
import type { AskedBy, Session, Turn } from '../../session/session.ts';
import { utf8 } from './files.ts';
import type { DocumentWriter } from './json-format.ts';

const ASKED_BY: Record<AskedBy, string> = {
  ai: 'Asked by AI',
  app: 'Asked by the app',
  'stand-in': 'Not from AI',
};

export function markdownWriter(name: string): DocumentWriter {
  const parts = [utf8('# Guided Reflection Journal\n')];
  return {
    add: (sessions) => void parts.push(utf8(sessions.map(sessionText).join(''))),
    finish: () => ({ name: `${name}.md`, mimeType: 'text/markdown', parts }),
  };
}

function sessionText({ date, category, elapsedSeconds, promptText, turns }: Session): string {
  const sat = `${Math.floor(elapsedSeconds / 60)}:${String(elapsedSeconds % 60).padStart(2, '0')}`;
  const heading = `## ${date} · ${CATEGORY_LABELS[category]} · sat for ${sat}`;
  return `\n${[heading, `### ${inline(promptText)}`, ...turns.flatMap(turnBlocks)].join('\n\n')}\n`;
}

function turnBlocks({ reflectionText, aiQuestion, askedBy }: Turn): string[] {
  // Two spaces at the end of a line keep the person's own line break.
  const lines = reflectionText.split(/\r\n?|[\n\u2028\u2029]/).map((line) => `> ${inline(line)}`);
  const quote = lines.join('  \n');
  if (aiQuestion === null) return [quote];
  return [quote, `*${askedBy ? ASKED_BY[askedBy] : 'Question'}:* ${inline(aiQuestion)}`];
}

/** One line that no Markdown reader takes for markup, with ordinary punctuation left readable. */
function inline(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[\\`*_[\]<>&~|#$^{}@]|:(?=\/\/)|=(?==)|%(?=%)|^[-+=:]/g, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2')
    .replace(/(www)\./gi, '$1\\.');
}
