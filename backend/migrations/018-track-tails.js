export async function up(db) {
  // A member's newest few points, which have not yet been moved to `points`.
  await db.schema
    .alterTable('tracks')
    .addColumn('tail', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
}
