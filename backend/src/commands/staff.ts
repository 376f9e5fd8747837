// Grants or revokes staff rights. The API can do neither.

import { openDatabase, openPool } from '../infrastructure/database/connection';
import { runProgram } from '../infrastructure/program';
import { Refusal } from '../infrastructure/refusal';
import { readDatabaseUrl } from '../infrastructure/settings';
import { setStaff } from '../modules/staff/service';

await runProgram(async () => {
  const [action, ...words] = process.argv.slice(2);
  const contact = words.join(' ');
  if ((action !== 'add' && action !== 'remove') || !contact) {
    throw new Error('Usage: npm run staff -- add|remove PHONE_OR_EMAIL');
  }

  const db = openDatabase(openPool(readDatabaseUrl(process.env)));
  const found = await setStaff(db, contact, action === 'add', new Date()).catch(
    (error: unknown) => {
      throw error instanceof Refusal
        ? new Error(`${contact} is not a US phone number or an e-mail address.`)
        : error;
    },
  );
  await db.destroy();
  if (!found)
    throw new Error(`No account uses ${contact}. Have them sign in to the app once first.`);
  console.log(`${contact} is ${action === 'add' ? 'now' : 'no longer'} staff.`);
});
