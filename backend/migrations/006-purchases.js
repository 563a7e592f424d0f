import { addIndex, nullOnDelete, ownedBy, primary, required } from '../database/columns.js';

export async function up(db) {
  await db.schema
    .createTable('purchases')
    // The hash of the store and the reference, since Google's references are too long for an index.
    .addColumn('id', 'text', primary)
    .addColumn('store', 'text', required)
    .addColumn('reference', 'text', required)
    .addColumn('familyId', 'text', ownedBy('families.id'))
    .addColumn('subscriberId', 'text', nullOnDelete('users.id'))
    .addColumn('expiresAt', 'bigint', required)
    // When to ask the store again.
    .addColumn('checkAt', 'bigint', required)
    .execute();
  await addIndex(db, 'purchases', 'familyId');
  await addIndex(db, 'purchases', 'subscriberId');
  await addIndex(db, 'purchases', 'checkAt');
}
