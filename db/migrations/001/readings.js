export const READING_TABLES = `
	CREATE TABLE measurements (
		id TEXT NOT NULL PRIMARY KEY,
		takenAt INTEGER NOT NULL,
		startedAt INTEGER NOT NULL,
		endedAt INTEGER NOT NULL,
		date TEXT NOT NULL,
		timeOfDayMs INTEGER NOT NULL,
		offsetMinutes INTEGER NOT NULL,
		source TEXT NOT NULL CHECK (source IN ('camera', 'wearable')),
		kind TEXT NOT NULL CHECK (kind IN ('hrv_hr', 'hr_only', 'resting_hr')),
		rmssdMs REAL,
		sdnnMs REAL,
		heartRateBpm REAL,
		rrIntervalsMs TEXT,
		rrTimesMs TEXT,
		qualityScore REAL,
		externalId TEXT UNIQUE,
		origin TEXT,
		originName TEXT,
		imported INTEGER NOT NULL DEFAULT 0,
		situation TEXT,
		seriesId TEXT,
		seriesKind TEXT,
		seriesStep INTEGER,
		tags TEXT NOT NULL DEFAULT '[]',
		note TEXT NOT NULL DEFAULT '',
		createdAt INTEGER NOT NULL,
		updatedAt INTEGER NOT NULL
	);
	CREATE INDEX measurements_by_day ON measurements (date, kind, source, takenAt);
	CREATE INDEX measurements_by_kind ON measurements (kind, source, date);
	CREATE INDEX measurements_by_situation ON measurements (situation, takenAt)
		WHERE situation IS NOT NULL;
	CREATE INDEX measurements_by_series ON measurements (seriesKind, date)
		WHERE seriesKind IS NOT NULL;
`;
