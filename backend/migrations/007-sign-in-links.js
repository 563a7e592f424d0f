import { addIndex, primary, required } from '../database/columns.js';

export async function up(db) {
  await db.schema
    .createTable('signInLinks')
    // The hash of the token.
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'signInLinks', 'email');
}
