import { readdirSync, readFileSync } from 'node:fs';

import { type DeclaredQuery, QUERIES_BY_FILE } from './declaredQueries';

// The emulator runs any query without an index, and production refuses it.
const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

const SOURCE_DIRECTORIES = ['functions/src', 'lib'];
const QUERIES = Object.values(QUERIES_BY_FILE).flat();
const ORDER_BY_DIRECTION = { asc: 'ASCENDING', desc: 'DESCENDING' };
const MODE_BY_EQUALITY_OPERATOR = {
  '==': { order: 'ASCENDING' },
  in: { order: 'ASCENDING' },
  'array-contains': { arrayConfig: 'CONTAINS' },
  'array-contains-any': { arrayConfig: 'CONTAINS' },
};
const AUTOMATIC_INDEXES = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
  { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
];

function listFilesWithQueries() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
  )
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('__tests__'))
    .filter((path) => /\b(where|orderBy)\(/.test(readFileSync(path, 'utf8')));
}

/** Returns the clauses whose arguments are string literals. */
function readSourceClauses(path: string) {
  const calls = readFileSync(path, 'utf8').matchAll(
    /\b(where|orderBy|collectionGroup)\(\s*'(.+?)'(?:,\s*'(.+?)')?/g,
  );
  return [...calls].map(([, method, name, operator = 'asc']) =>
    method === 'collectionGroup' ? `collectionGroup ${name}` : `${name} ${operator}`,
  );
}

function listDeclaredClauses({ collection, isCollectionGroup, where = [], orderBy = [] }: DeclaredQuery) {
  return [...(isCollectionGroup ? [`collectionGroup ${collection}`] : []), ...where, ...orderBy];
}

/** The index lists the equality fields, the sort fields, and then the remaining inequality fields. */
function getRequiredIndex({ collection, isCollectionGroup, where = [], orderBy = [] }: DeclaredQuery) {
  const filters = where.map((clause) => clause.split(' '));
  const equalityFields = filters
    .filter(([, operator]) => operator in MODE_BY_EQUALITY_OPERATOR)
    .map(([fieldPath, operator]) => ({ fieldPath, ...MODE_BY_EQUALITY_OPERATOR[operator] }));
  const sortFields = orderBy
    .map((clause) => clause.split(' '))
    .map(([fieldPath, direction]) => ({ fieldPath, order: ORDER_BY_DIRECTION[direction] }));
  const leadingFields = [...equalityFields, ...sortFields];
  const inequalityFields = filters
    .filter(([fieldPath]) => !leadingFields.some((field) => field.fieldPath === fieldPath))
    .map(([fieldPath]) => ({ fieldPath, order: sortFields.at(-1)?.order ?? 'ASCENDING' }));
  return {
    collectionGroup: collection,
    queryScope: isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION',
    fields: [...leadingFields, ...inequalityFields],
  };
}

function needsCompositeIndex(query: DeclaredQuery) {
  const canMergeSingleFieldIndexes =
    !query.isCollectionGroup && !query.orderBy && query.where.every((clause) => / (==|in)$/.test(clause));
  return getRequiredIndex(query).fields.length > 1 && !canMergeSingleFieldIndexes;
}

/** A field without an override inherits that of its parent map, and then that of the wildcard. */
function getSingleFieldIndexes(collectionGroup: string, fieldPath: string) {
  const override = fieldOverrides.find(
    (candidate) => candidate.collectionGroup === collectionGroup && candidate.fieldPath === fieldPath,
  );
  if (override) return override.indexes;
  if (fieldPath === '*') return AUTOMATIC_INDEXES;
  return getSingleFieldIndexes(collectionGroup, fieldPath.split('.').slice(0, -1).join('.') || '*');
}

test('QUERIES_BY_FILE lists exactly the files that filter or order a query', () => {
  expect(Object.keys(QUERIES_BY_FILE).sort()).toEqual(listFilesWithQueries().sort());
});

test.each(Object.entries(QUERIES_BY_FILE))('QUERIES_BY_FILE declares each clause of %s', (path, queries) => {
  const unmatchedClauses = queries.flatMap(listDeclaredClauses);

  for (const clause of readSourceClauses(path)) {
    expect(unmatchedClauses).toContain(clause);
    unmatchedClauses.splice(unmatchedClauses.indexOf(clause), 1);
  }
});

test.each(QUERIES.filter(needsCompositeIndex))('%j has a composite index', (query) => {
  expect(indexes).toContainEqual(getRequiredIndex(query));
});

test.each(QUERIES.filter((query) => !needsCompositeIndex(query)))(
  '%j has an index on each field',
  (query) => {
    const { collectionGroup, queryScope, fields } = getRequiredIndex(query);

    for (const { fieldPath, ...mode } of fields) {
      expect(getSingleFieldIndexes(collectionGroup, fieldPath)).toContainEqual({ queryScope, ...mode });
    }
  },
);

test('each composite index serves a query', () => {
  expect(QUERIES.map(getRequiredIndex)).toEqual(expect.arrayContaining(indexes));
});
