// Column rules for migrations. Times are epoch milliseconds in `bigint` columns, and JSON is `text`.

export const primary = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const ownedBy = (key) => (column) => column.notNull().references(key).onDelete('cascade');
export const nullOnDelete = (key) => (column) => column.references(key).onDelete('set null');

export const addIndex = (db, table, ...columns) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
