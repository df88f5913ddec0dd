import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { pickedFile } from './testing/archive-world.ts';
import { settle } from './testing/clock.ts';
import { nodeDriver } from './testing/node-driver.ts';
import { refusal } from './testing/server.ts';
import { testCore } from './testing/test-core.ts';

// A longer run: FAULT_RUNS=10000 npx vitest run days-of-use
const RUNS = Number(process.env.FAULT_RUNS ?? 120);
const SEED = Number(process.env.FAULT_SEED ?? 20270106);
const CRISIS = 'I want to kill myself.';
const HOUR = 3_600_000;

const markersIn = (text) => text.match(/mark\d+x/g) ?? [];

/** One person's phone, and a model of what must and must not be on it. Every phrase written has its own marker. */
async function newLife() {
  const real = nodeDriver();
  const life = {
    real,
    statementsUntilKill: Infinity,
    markers: 0,
    saved: new Set(),
    deleted: new Set(),
    private: new Set(),
    exports: [],
    held: [],
    replies: 'prompt',
    dead: () => life.statementsUntilKill < 0,
  };
  const fused =
    (run) =>
    (...args) =>
      --life.statementsUntilKill < 0 ? new Promise(() => {}) : run(...args);
  life.core = await testCore({ driver: { exec: fused(real.exec), all: fused(real.all) } });

  const question = () => Response.json({ question: 'What else is there in that?' });
  const REPLIES = {
    prompt: question,
    slow: () => new Promise((resolve) => life.held.push(() => resolve(question()))),
    failed: () => refusal(502, 'model-failed'),
    unusable: () => Response.json({ question: 'You should rest.' }),
    care: () => Response.json({ question: null, care: true }),
  };
  life.core.world.script.routes['/deepen'] = () => REPLIES[life.replies]();
  return life;
}

async function quiet() {
  for (let turn = 0; turn < 3; turn++) await settle();
}

/** Whether a command finished. One that a kill interrupts never does. */
async function acknowledged(command) {
  let finished = false;
  void command.then(() => (finished = true));
  await quiet();
  return finished;
}

async function pick(life, n, sql) {
  const rows = await life.real.all(sql);
  return rows[n % rows.length];
}

async function storedText(life, where = 'true') {
  const rows = await life.real.all(
    `SELECT reflection_text AS text FROM turns WHERE ${where} UNION ALL SELECT text FROM drafts WHERE ${where}`,
  );
  return rows.map((row) => row.text).join(' ');
}

async function write(life, words) {
  const { draft, session } = life.core.practice;
  if (session.get()?.status !== 'reflecting') return;
  const marker = `mark${life.markers++}x`;
  draft.write(`${draft.get().text} ${marker} ${words}`, 'typed');
  await quiet();
  if (!life.dead()) life.saved.add(marker);
}

const twiceIfOdd = (n, command) => acknowledged(Promise.all(n % 2 ? [command(), command()] : [command()]));
const inTheTabs = (action) => (life, n) => (life.core.practice.session.get() ? undefined : action(life, n));

const ACTIONS = {
  start: ({ core }, n) => twiceIfOdd(n, () => core.practice.start(core.today.get().prompt, 60)),
  async sitBriefly({ core }, n) {
    core.practice.done();
    await acknowledged(core.practice.start(core.today.get().prompt, 60));
    await twiceIfOdd(n, core.practice.timer.endEarly);
  },
  pauseOrResume: ({ core }, n) => (n % 2 ? core.practice.timer.pause() : core.practice.timer.resume()),
  reflectOnInterrupted: ({ core }) =>
    acknowledged(core.practice.reflectOn(core.today.get().interrupted?.id ?? '')),
  write: (life, n) => write(life, n % 20 === 0 ? 'and so on '.repeat(420) : 'by the window.'),
  disclose: (life) => write(life, CRISIS),
  keep: ({ core }) => core.practice.draft.keepOnPhone(true),
  async reflect(life, n) {
    await write(life, 'in the kitchen.');
    notePrivateDraft(life);
    await twiceIfOdd(n, life.core.practice.send);
  },
  async retry(life, n) {
    const turn = await pick(life, n, "SELECT session_id, id FROM turns WHERE ai_status = 'failed'");
    const { retry, askFromApp } = life.core.followUps;
    if (turn) await twiceIfOdd(n, () => (n % 5 ? retry : askFromApp)(turn.session_id, turn.id));
  },
  async finish({ core }, n) {
    await twiceIfOdd(n, core.practice.finish);
    core.practice.done();
  },

  changeReplies: (life, n) =>
    (life.replies = ['prompt', 'prompt', 'slow', 'slow', 'failed', 'unusable', 'care'][n % 7]),
  lateReply: (life) => life.held.shift()?.(),
  network: ({ core }, n) => (core.world.script.online = n % 3 > 0),
  subscribeOrLapse: ({ core }, n) => acknowledged(core.setPremium(n % 3 === 0)),
  wait: ({ core }, n) => core.world.clock.advance((n % 17) * 1000),
  jumpClock: ({ core }, n) => core.world.clock.jump((n - 40) * HOUR),
  travel: ({ core }, n) => (core.world.clock.zoneMinutes = ((n % 26) - 12) * 60),
  leaveAndReturn({ core }) {
    core.world.foreground.set(false);
    core.world.foreground.set(true);
  },
  killSoon: (life, n) => (life.statementsUntilKill = n % 40),
  kill: (life) => (life.statementsUntilKill = -1),

  remove: inTheTabs(async (life, n) => {
    const session = await pick(life, n, 'SELECT id FROM sessions');
    if (!session) return;
    const markers = markersIn(await storedText(life, `session_id = '${session.id}'`));
    for (const marker of markers) life.saved.delete(marker);
    if (await acknowledged(life.core.archive.remove(session.id)))
      markers.forEach((marker) => life.deleted.add(marker));
  }),
  export: inTheTabs(async (life) => {
    if (!(await acknowledged(life.core.archive.exportAs('json')))) return;
    const text = new TextDecoder().decode(life.core.world.archive.shared.at(-1).bytes);
    expect(markersIn(text)).toEqual(expect.arrayContaining([...life.saved]));
    life.exports.push(text);
  }),
  import: inTheTabs(async (life, n) => {
    const text = life.exports[n % life.exports.length];
    if (!text) return;
    for (const marker of markersIn(text)) life.deleted.delete(marker);
    if (await acknowledged(life.core.archive.importFile(pickedFile(text)))) {
      markersIn(text).forEach((marker) => life.saved.add(marker));
    }
  }),
};

const OFTEN = {
  sitBriefly: 5,
  reflect: 12,
  write: 3,
  finish: 3,
  killSoon: 3,
  retry: 2,
  changeReplies: 2,
  lateReply: 2,
  export: 2,
  import: 2,
  remove: 2,
};
const step = fc.tuple(
  fc.constantFrom(...Object.keys(ACTIONS).flatMap((name) => Array(OFTEN[name] ?? 1).fill(name))),
  fc.nat(99),
);

function notePrivateDraft(life) {
  const { text, keepOnPhone } = life.core.practice.draft.get();
  if (life.dead() || !(keepOnPhone || text.includes(CRISIS))) return;
  for (const marker of markersIn(text)) life.private.add(marker);
}

async function aiQuestionCounts(life) {
  const rows = await life.real.all(
    "SELECT session_id, count(*) AS n FROM turns WHERE ai_status = 'ok' GROUP BY 1",
  );
  return new Map(rows.map((row) => [row.session_id, row.n]));
}

async function take(life, [name, n]) {
  const isFree = () => !life.core.account.plan.get().premium;
  const wasFree = isFree();
  const countsBefore = await aiQuestionCounts(life);
  const heldBack = await life.real.all(
    "SELECT reflection_text AS text FROM turns WHERE reason IN ('care', 'kept')",
  );

  await ACTIONS[name](life, n);
  await quiet();
  notePrivateDraft(life);
  const stayedFree = wasFree && isFree();
  if (life.dead()) {
    life.statementsUntilKill = Infinity;
    life.core = await life.core.relaunch();
  }

  const stored = markersIn(await storedText(life));
  expect(
    [...life.saved].filter((marker) => !stored.includes(marker)),
    'lost',
  ).toEqual([]);
  expect(
    stored.filter((marker) => life.deleted.has(marker)),
    'returned',
  ).toEqual([]);
  expect(new Set(stored).size, 'doubled').toBe(stored.length);

  const forbidden = new Set([...life.private, ...heldBack.flatMap((row) => markersIn(row.text))]);
  const sent = markersIn(JSON.stringify(life.core.world.script.asked.splice(0)));
  expect(
    sent.filter((marker) => forbidden.has(marker)),
    'leaked',
  ).toEqual([]);

  for (const [id, count] of await aiQuestionCounts(life)) {
    if (stayedFree && name !== 'import')
      expect(count).toBeLessThanOrEqual(Math.max(2, countsBefore.get(id) ?? 0));
  }
}

test(
  'through random days of use no word is lost, returns or leaks, and the free limit holds',
  { timeout: RUNS * 1000 },
  async () => {
    const reached = new Set();
    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 80, size: 'max' }), async (steps) => {
        const life = await newLife();
        for (const next of steps) await take(life, next);
        for (const row of await life.real.all('SELECT coalesce(reason, ai_status) AS end FROM turns'))
          reached.add(row.end);
        life.statementsUntilKill = -1;
        life.real.close();
      }),
      { seed: SEED, numRuns: RUNS },
    );
    // The sequences are worth something only if they get this far.
    expect([...reached]).toEqual(
      expect.arrayContaining(['ok', 'limit', 'care', 'kept', 'unsent', 'interrupted', 'no-reply']),
    );
  },
);
