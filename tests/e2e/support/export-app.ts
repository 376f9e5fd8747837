import path from 'node:path';
import { exportDevApp } from '../../../dev/server/expo';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');

/** WEB_BUILD names an export to use as it is, which saves a minute while writing tests. */
export const DEV_APP = process.env.WEB_BUILD ?? path.join(ROOT_DIRECTORY, 'dev/dist');

export default async function exportApp() {
  if (!process.env.WEB_BUILD) await exportDevApp(DEV_APP);
}
