export const SYNC_TABLES = `
	CREATE TABLE sync_state (
		id INTEGER PRIMARY KEY CHECK (id = 1),
		connected INTEGER NOT NULL,
		permission TEXT NOT NULL,
		anchor TEXT,
		resumeAnchor TEXT,
		lastSyncAt INTEGER,
		lastAdded TEXT
	);
	CREATE TABLE origins (
		id INTEGER PRIMARY KEY,
		origin TEXT NOT NULL UNIQUE,
		originName TEXT NOT NULL
	);
	CREATE TABLE sleep_intervals (
		externalId TEXT NOT NULL,
		startMs INTEGER NOT NULL,
		endMs INTEGER NOT NULL,
		offsetMinutes INTEGER NOT NULL,
		originId INTEGER NOT NULL,
		imported INTEGER NOT NULL,
		PRIMARY KEY (externalId, startMs, endMs)
	) WITHOUT ROWID;
	CREATE INDEX sleep_by_start ON sleep_intervals (startMs);
	CREATE TABLE heart_rate_samples (
		localMs INTEGER NOT NULL,
		idHash INTEGER NOT NULL,
		bpm REAL NOT NULL,
		offsetMinutes INTEGER NOT NULL,
		originId INTEGER NOT NULL,
		imported INTEGER NOT NULL,
		PRIMARY KEY (localMs, idHash)
	) WITHOUT ROWID;
	CREATE INDEX heart_rate_by_id ON heart_rate_samples (idHash);
	CREATE TABLE heart_rate_days (
		date TEXT NOT NULL PRIMARY KEY,
		count INTEGER NOT NULL,
		minBpm REAL NOT NULL,
		meanBpm REAL NOT NULL,
		maxBpm REAL NOT NULL
	) WITHOUT ROWID;
	CREATE TABLE synced_edits (
		externalId TEXT NOT NULL PRIMARY KEY,
		slot TEXT NOT NULL,
		deleted INTEGER NOT NULL,
		tags TEXT NOT NULL,
		note TEXT NOT NULL
	);
	CREATE INDEX synced_edits_by_slot ON synced_edits (slot);
`;
