/** Writes openapi.json from the routes' schemas. It connects to nothing. */
import { writeFile } from 'node:fs/promises';
import { buildApp } from '../src/app';
import { parseConfig } from '../src/config';
import { createProductionDependencies } from '../src/production-dependencies';

const config = parseConfig({
  DATABASE_URL: 'postgres://localhost/unused',
  PUBLIC_URL: 'http://localhost',
  DATA_DIRECTORY: '.data',
  OPERATOR_NAME: 'unused',
  OPERATOR_ADDRESS: 'unused',
  SUPPORT_EMAIL: 'unused@example.com',
  MAIL_FROM: 'unused@example.com',
  SMTP_URL: 'smtp://localhost',
  LOG_LEVEL: 'silent',
});
const { app } = await buildApp(await createProductionDependencies(config));
await app.ready();
const outputUrl = new URL('../openapi.json', import.meta.url);
await writeFile(outputUrl, `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();
