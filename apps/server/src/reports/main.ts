// Prints the reported questions that are still kept. Reads DATA_DIR or DATABASE_URL, as the server does.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase, SQLITE_FILE } from '../database/open.ts';
import { CannotStart } from '../failure.ts';
import { Environment } from '../settings/environment.ts';
import { readDatabasePlace } from '../settings/settings.ts';
import { listReports, REPORT_DAYS } from './reports.ts';

try {
  const env = new Environment(process.env);
  const place = readDatabasePlace(env);
  if (env.problems.length > 0) throw new CannotStart(env.problems.join(' '));
  if (!place.databaseUrl && !existsSync(join(place.dataDir, SQLITE_FILE))) {
    throw new CannotStart(
      `There is no database in ${place.dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }

  const db = await openDatabase(place, console.error);
  const reports = await listReports(db);
  await db.destroy();
  for (const { day, reason, question } of reports) console.log(`${day}\t${reason}\t${question}`);
  if (reports.length === 0) console.log(`No question was reported in the last ${REPORT_DAYS} days.`);
} catch (error) {
  if (!(error instanceof CannotStart)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
