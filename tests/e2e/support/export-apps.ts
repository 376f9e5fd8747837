import path from 'node:path';
import { exportWebApp } from '../../../dev/server/expo';

/** WEB_BUILD names an export to use as it is, which saves a minute while writing tests. */
export const DEV_APP = process.env.WEB_BUILD ?? path.join(import.meta.dirname, '../../../dev/dist');

export default async function exportApps() {
  if (!process.env.WEB_BUILD) await exportWebApp('dev', DEV_APP);
}
