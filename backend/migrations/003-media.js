import { addIndex, ownedBy, primary, required } from '../database/columns.js';
import { clustered } from '../database/dialect.js';

export async function up(db) {
  await db.schema
    .createTable('media')
    .addColumn('key', 'text', primary)
    .addColumn('familyId', 'text', ownedBy('families.id'))
    .addColumn('uploaderId', 'text', ownedBy('users.id'))
    .addColumn('kind', 'text', required)
    .addColumn('contentType', 'text', required)
    // Its name in the family's folder. Not the key, which a phone chooses and may send twice at once.
    .addColumn('file', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('durationS', 'integer')
    // Null once it is attached.
    .addColumn('expiresAt', 'bigint')
    .execute();
  await addIndex(db, 'media', 'familyId', 'bytes');
  await addIndex(db, 'media', 'uploaderId');
  await addIndex(db, 'media', 'expiresAt');

  await clustered(db, db.schema.createTable('attachments'))
    .addColumn('mediaKey', 'text', ownedBy('media.key'))
    // An entry's id for an image, and a message's for a voice clip.
    .addColumn('holderId', 'text', required)
    .addPrimaryKeyConstraint('attachments_pkey', ['mediaKey', 'holderId'])
    .execute();
  await addIndex(db, 'attachments', 'holderId');

  // Families that are deleted, until their folders are too.
  await db.schema.createTable('abandonedFolders').addColumn('familyId', 'text', primary).execute();
}
