/** Every table, with each parent before its children. */
export const TABLE_NAMES = [
  'metadata',
  'foods',
  'cats',
  'weightEntries',
  'dailyTargets',
  'goalChanges',
  'lifeStageNotices',
  'bcsEntries',
  'meals',
  'reports',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];

export function findReferencedTables(sql: string): readonly TableName[] {
  return TABLE_NAMES.filter((tableName) => sql.includes(tableName));
}

/** Returns the tables that a write statement can change. Deleting a cat cascades. */
export function findChangedTables(sql: string): readonly TableName[] {
  return sql.includes('DELETE FROM cats') ? TABLE_NAMES : findReferencedTables(sql);
}
