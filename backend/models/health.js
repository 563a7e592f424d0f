export const probeDatabase = (db) => db.selectFrom('families').select('id').limit(1).execute();
