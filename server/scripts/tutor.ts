/** Runs the tutor engine with no database: one JSON line in, one JSON line out, in order. */
import { createInterface } from 'node:readline';

import { modelConfigSchema, parseEnvironment } from '../src/config';
import { getModelOptions } from '../src/model-options';
import { createTutorEngine } from '../src/tutor/engine/create-tutor-engine';
import { isOperation, runLine } from './tutor-operations';

const [operation = ''] = process.argv.slice(2);
if (!isOperation(operation)) {
  console.error('Usage: npm run --silent tutor -- <solve|classify|detect> < input.jsonl');
  process.exit(2);
}

const engine = await createTutorEngine({
  model: getModelOptions(parseEnvironment(modelConfigSchema, process.env)),
  logger: { warn: (details, message) => console.warn(message, details) },
  threadCount: 1,
});

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  if (line.trim() !== '') console.log(JSON.stringify(await runLine(engine, operation, line)));
}
await engine.close();
