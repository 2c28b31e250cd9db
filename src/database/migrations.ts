const MIGRATION_1 = `
CREATE TABLE metadata (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;

CREATE TABLE foods (
  id TEXT PRIMARY KEY,
  source TEXT NOT NULL CHECK (source IN ('builtin', 'scanned', 'custom')),
  name TEXT NOT NULL CHECK (name <> ''),
  brand TEXT,
  type TEXT NOT NULL CHECK (type IN ('dry', 'wet', 'treat')),
  kcalPer100g REAL NOT NULL CHECK (kcalPer100g BETWEEN 1 AND 700),
  barcode TEXT,
  isEstimate INTEGER NOT NULL CHECK (isEstimate IN (0, 1)),
  servingGrams REAL CHECK (servingGrams > 0),
  servingUnit TEXT,
  hidden INTEGER NOT NULL CHECK (hidden IN (0, 1)),
  searchText TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX foodsByBarcode ON foods (barcode);
CREATE INDEX foodsBySource ON foods (source);

CREATE TABLE cats (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  sex TEXT NOT NULL CHECK (sex IN ('female', 'male')),
  birthDate TEXT NOT NULL CHECK (birthDate IS date(birthDate)),
  neutered INTEGER NOT NULL CHECK (neutered IN (0, 1)),
  neuterDate TEXT CHECK (neuterDate IS date(neuterDate)),
  lifeStage TEXT NOT NULL CHECK (lifeStage IN ('kitten', 'adult', 'postNeuter', 'senior')),
  lifeStageManual INTEGER NOT NULL CHECK (lifeStageManual IN (0, 1)),
  goal TEXT NOT NULL CHECK (goal IN ('maintain', 'lose', 'gain')),
  targetWeightKg REAL CHECK (targetWeightKg BETWEEN 0.2 AND 15),
  kcalOverride INTEGER CHECK (kcalOverride BETWEEN 20 AND 2000),
  photoFile TEXT,
  createdAt TEXT NOT NULL,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1))
) STRICT;

CREATE TABLE weightEntries (
  id TEXT PRIMARY KEY,
  catId TEXT NOT NULL REFERENCES cats ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  weightKg REAL NOT NULL CHECK (weightKg BETWEEN 0.2 AND 15),
  note TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX weightEntriesByDate ON weightEntries (catId, date, createdAt);

CREATE TABLE dailyTargets (
  catId TEXT NOT NULL REFERENCES cats ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  rer REAL NOT NULL CHECK (rer > 0),
  factor REAL NOT NULL CHECK (factor > 0),
  kcalTarget INTEGER NOT NULL CHECK (kcalTarget > 0),
  PRIMARY KEY (catId, date)
) STRICT, WITHOUT ROWID;

CREATE TABLE goalChanges (
  catId TEXT NOT NULL REFERENCES cats ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  goal TEXT NOT NULL CHECK (goal IN ('maintain', 'lose', 'gain')),
  PRIMARY KEY (catId, date)
) STRICT, WITHOUT ROWID;

CREATE TABLE lifeStageNotices (
  catId TEXT PRIMARY KEY REFERENCES cats ON DELETE CASCADE,
  previousKcal INTEGER NOT NULL CHECK (previousKcal > 0),
  currentKcal INTEGER NOT NULL CHECK (currentKcal > 0)
) STRICT;

CREATE TABLE bcsEntries (
  id TEXT PRIMARY KEY,
  catId TEXT NOT NULL REFERENCES cats ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  score INTEGER NOT NULL CHECK (score BETWEEN 1 AND 9),
  note TEXT,
  photoFile TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX bcsEntriesByDate ON bcsEntries (catId, date, createdAt);
CREATE INDEX bcsEntriesByPhoto ON bcsEntries (photoFile) WHERE photoFile IS NOT NULL;

CREATE TABLE meals (
  id TEXT PRIMARY KEY,
  catId TEXT NOT NULL REFERENCES cats ON DELETE CASCADE,
  foodId TEXT NOT NULL REFERENCES foods,
  foodName TEXT NOT NULL,
  foodType TEXT NOT NULL CHECK (foodType IN ('dry', 'wet', 'treat')),
  kcalPer100g REAL NOT NULL CHECK (kcalPer100g BETWEEN 1 AND 700),
  grams REAL NOT NULL CHECK (grams BETWEEN 1 AND 1000),
  kcal REAL NOT NULL CHECK (kcal BETWEEN 0 AND 7000),
  date TEXT NOT NULL CHECK (date IS date(date)),
  time TEXT NOT NULL CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]'),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX mealsByDate ON meals (catId, date, time);
CREATE INDEX mealsByFood ON meals (foodId);

CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  catId TEXT NOT NULL REFERENCES cats ON DELETE CASCADE,
  fromDate TEXT NOT NULL CHECK (fromDate IS date(fromDate)),
  toDate TEXT NOT NULL CHECK (toDate IS date(toDate) AND toDate >= fromDate),
  createdDate TEXT NOT NULL CHECK (createdDate IS date(createdDate)),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX reportsByCreation ON reports (catId, createdAt);
`;

/** Append only: a released migration has already run on users' devices. */
export const MIGRATIONS: readonly string[] = [MIGRATION_1];
