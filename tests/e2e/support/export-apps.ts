import path from 'node:path';
import { buildForProduction, exportWebApp } from '../../../dev/server/expo';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');

/** WEB_BUILD names an export to use as it is, which saves a minute while writing tests. */
export const DEV_APP = process.env.WEB_BUILD ?? path.join(ROOT_DIRECTORY, 'dev/dist');

export default async function exportApps() {
  if (process.env.WEB_BUILD) return;
  await Promise.all([exportWebApp('dev', DEV_APP), buildForProduction()]);
}
