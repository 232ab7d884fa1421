export const DAY_TABLES = `
	CREATE TABLE context_entries (
		date TEXT NOT NULL PRIMARY KEY,
		id TEXT NOT NULL,
		sleepHours REAL,
		sleepQuality INTEGER,
		activities TEXT NOT NULL,
		nothingToReport INTEGER NOT NULL,
		note TEXT NOT NULL
	);
	CREATE TABLE custom_tags (tag TEXT NOT NULL PRIMARY KEY);
	CREATE TABLE daily_summaries (
		date TEXT NOT NULL PRIMARY KEY,
		hrvMeasure TEXT,
		hrvOrigin TEXT,
		morningHrvMs REAL,
		morningRmssdMs REAL,
		morningSdnnMs REAL,
		baselineHrvMs REAL,
		baselineLowMs REAL,
		baselineHighMs REAL,
		baselineRmssdMs REAL,
		restingHrBpm REAL,
		restingHrSource TEXT,
		baselineRestingHrBpm REAL,
		sleepHours REAL,
		sleepSource TEXT,
		syncedSleepHours REAL,
		recoveryScore INTEGER,
		band TEXT,
		analysisHrv TEXT NOT NULL,
		hasWearableMorning INTEGER NOT NULL,
		facts TEXT NOT NULL
	);
	CREATE INDEX summaries_with_wearable ON daily_summaries (date) WHERE hasWearableMorning;
	CREATE TABLE hrv_source (
		id INTEGER PRIMARY KEY CHECK (id = 1),
		chosenOrigin TEXT,
		followedOrigin TEXT
	);
	CREATE TABLE insights (
		id TEXT NOT NULL PRIMARY KEY,
		date TEXT NOT NULL,
		ruleId TEXT NOT NULL,
		title TEXT NOT NULL,
		body TEXT NOT NULL,
		metric TEXT NOT NULL,
		tag TEXT,
		premium INTEGER NOT NULL,
		dismissed INTEGER NOT NULL DEFAULT 0,
		UNIQUE (date, ruleId)
	);
	CREATE TABLE quota_counters (
		date TEXT NOT NULL PRIMARY KEY,
		hrvCount INTEGER NOT NULL DEFAULT 0,
		hrCount INTEGER NOT NULL DEFAULT 0,
		syncCount INTEGER NOT NULL DEFAULT 0,
		autoSyncCount INTEGER NOT NULL DEFAULT 0
	);
`;
