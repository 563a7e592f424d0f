// A region's places and their text index. Its columns extend those of `placeWriter`, so both are searched alike.
import lodash from 'lodash';
import { cellsOf, REGION_GRIDS } from '../cells.js';
import { fold } from '../words.js';

export const LONGEST_INDEXED_PREFIX = 3;

// `aliases` and `context` are folded: the name's other spellings, and the words that say where the place is.
const TABLES = `
  CREATE TABLE places (
    id INTEGER PRIMARY KEY, osmId INTEGER, name TEXT, lat REAL, lng REAL, kind TEXT, population INTEGER, radiusM INTEGER,
    street TEXT, town TEXT, area TEXT, otherNames TEXT, aliases TEXT, context TEXT
  );
  CREATE VIRTUAL TABLE words USING fts5(
    name, aliases, area, cells,
    content='', columnsize=0, detail=column, tokenize=ascii, prefix='${lodash.range(1, LONGEST_INDEXED_PREFIX + 1).join(' ')}'
  );
  INSERT INTO words (words, rank) VALUES ('automerge', 0), ('crisismerge', 200), ('hashsize', 16000000);
`;

const FINISH = `
  INSERT INTO words (words) VALUES ('optimize');
  CREATE VIRTUAL TABLE temp.vocabulary USING fts5vocab(main, words, row);
  CREATE TABLE terms (term TEXT PRIMARY KEY) WITHOUT ROWID;
  INSERT INTO terms SELECT term FROM vocabulary;
  CREATE INDEX placesByOsmId ON places (osmId);
`;

/** Makes the tables. Call `save` for each place, and then `finish`. */
export function placeTableWriter(db) {
  db.exec(TABLES);
  const savePlace = db.prepare('INSERT INTO places VALUES (NULL, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const saveWords = db.prepare('INSERT INTO words (rowid, name, aliases, area, cells) VALUES (?, ?, ?, ?, ?)');

  return {
    save(
      { osmId, name, position, kind, population = 0, radiusM, street, otherNames = [] },
      { town, area, spellings, context },
    ) {
      const [lng, lat] = position.map((degrees) => Math.round(degrees * 1e6) / 1e6);
      const folded = fold(name);
      const aliases = lodash.without(lodash.uniq(spellings), folded).join(',');
      const facts = [osmId, name, lat, lng, kind, population, radiusM, street, town, area];
      const { lastInsertRowid: id } = savePlace.run(...facts, otherNames.join(';'), aliases, context);
      saveWords.run(id, folded, aliases, context, `${kind} ${cellsOf({ lat, lng }, REGION_GRIDS).join(' ')}`);
    },
    finish: () => db.exec(FINISH),
  };
}
