/** The tables, in any schema, that hold this text anywhere in a row. */
export async function findTablesContaining(world, text: string) {
  const { pool } = world.context;
  const { rows: tables } = await pool.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name, tablename FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY tablename`);
  const tableNames = [];
  for (const { name, tablename } of tables) {
    const found = await pool.query(`SELECT FROM ${name} t WHERE strpos(t::text, $1) > 0 LIMIT 1`, [
      text,
    ]);
    if (found.rowCount) tableNames.push(tablename);
  }
  return tableNames;
}

export async function countLockWaits(world) {
  const { rowCount } = await world.context.pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}
