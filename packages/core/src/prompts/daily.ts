import type { Sql } from '../storage/database.ts';
import { dayNumber, type Day } from '../time/days.ts';
import { PROMPTS, type Prompt } from './catalogue.ts';
import { CATEGORY_IDS, type CategoryId } from './categories.ts';

export async function storedPrompt(sql: Sql, date: Day): Promise<Prompt | undefined> {
  const [prompt] = await sql.all<Prompt>(
    'SELECT prompt_id AS id, category, prompt_text AS text FROM daily_prompts WHERE date = ?',
    [date],
  );
  return prompt;
}

/** A new date moves the rotation one step, however many days have passed. */
export async function drawPrompt(tx: Sql, date: Day, chosen: CategoryId | null): Promise<Prompt> {
  const [last] = await tx.all<{ rotation_index: number }>(
    'SELECT rotation_index FROM daily_prompts ORDER BY rowid DESC LIMIT 1',
  );
  const rotationIndex = last ? (last.rotation_index + 1) % CATEGORY_IDS.length : 0;
  const prompt = await takeUnused(tx, date, chosen ?? CATEGORY_IDS[rotationIndex]!);
  await tx.all('INSERT INTO daily_prompts VALUES (?, ?, ?, ?, ?)', [
    date,
    rotationIndex,
    prompt.id,
    prompt.text,
    prompt.category,
  ]);
  return prompt;
}

/** Swaps a date's prompt for one from another category, and puts the first back unused. */
export async function redrawPrompt(tx: Sql, date: Day, chosen: CategoryId | null): Promise<void> {
  const [day] = await tx.all<{ rotation_index: number; prompt_id: string; category: CategoryId }>(
    'SELECT rotation_index, prompt_id, category FROM daily_prompts WHERE date = ?',
    [date],
  );
  if (!day) return;
  const category = chosen ?? CATEGORY_IDS[day.rotation_index]!;
  if (category === day.category) return;
  await tx.all('DELETE FROM used_prompts WHERE prompt_id = ?', [day.prompt_id]);
  const prompt = await takeUnused(tx, date, category);
  await tx.all('UPDATE daily_prompts SET prompt_id = ?, prompt_text = ?, category = ? WHERE date = ?', [
    prompt.id,
    prompt.text,
    category,
    date,
  ]);
}

async function takeUnused(tx: Sql, date: Day, category: CategoryId): Promise<Prompt> {
  const rows = await tx.all<{ prompt_id: string }>('SELECT prompt_id FROM used_prompts WHERE category = ?', [
    category,
  ]);
  const used = new Set(rows.map((row) => row.prompt_id));
  let unused: readonly Prompt[] = PROMPTS[category].filter((prompt) => !used.has(prompt.id));
  if (unused.length === 0) {
    await tx.all('DELETE FROM used_prompts WHERE category = ?', [category]);
    unused = PROMPTS[category];
  }
  // `at`, because a clock set before 1970 gives a negative remainder.
  const prompt = unused.at(dayNumber(date) % unused.length)!;
  await tx.all('INSERT INTO used_prompts VALUES (?, ?)', [prompt.id, category]);
  return prompt;
}
