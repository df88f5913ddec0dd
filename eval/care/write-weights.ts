import { writeFileSync } from 'node:fs';
import { trainingRows } from './sets.ts';
import { train } from './train.ts';

const rows = trainingRows();
writeFileSync(
  new URL('../../packages/core/src/questions/care/weights.ts', import.meta.url),
  `// Written by \`npm run train:care\`. model.ts says how to read it.\nexport const WEIGHTS: string =\n  '${train(rows)}';\n`,
);
console.log(`Trained the care classifier on ${rows.length} rows.`);
