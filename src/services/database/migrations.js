// MIGRATIONS[n] upgrades `user_version` n to n + 1. A released entry never changes: append a new one.

export const MIGRATIONS = [
  `
  CREATE TABLE translations (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    createdAt TEXT NOT NULL,
    starred INTEGER NOT NULL CHECK (starred IN (0, 1)),
    origin TEXT NOT NULL,
    searchText TEXT NOT NULL,
    engine TEXT NOT NULL CHECK (engine IN ('device', 'online')),
    sourceLang TEXT NOT NULL,
    targetLang TEXT NOT NULL,
    detectedLang TEXT,
    sourceText TEXT NOT NULL,
    translatedText TEXT NOT NULL
  );
  CREATE INDEX translationsByTime ON translations (createdAt);
  CREATE INDEX translationsByOrigin ON translations (origin, createdAt);
  CREATE INDEX starredTranslations ON translations (createdAt) WHERE starred = 1;

  CREATE TABLE conversations (
    id TEXT PRIMARY KEY NOT NULL,
    langA TEXT NOT NULL,
    langB TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT
  );

  CREATE TABLE turns (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    conversationId TEXT NOT NULL REFERENCES conversations (id),
    speaker TEXT NOT NULL CHECK (speaker IN ('A', 'B')),
    translationId TEXT NOT NULL REFERENCES translations (id) ON DELETE CASCADE
  );
  CREATE INDEX turnsByConversation ON turns (conversationId);
  CREATE INDEX turnsByTranslation ON turns (translationId);
  CREATE TRIGGER deleteEmptyConversation AFTER DELETE ON turns
    WHEN NOT EXISTS (SELECT 1 FROM turns WHERE conversationId = OLD.conversationId)
    BEGIN DELETE FROM conversations WHERE id = OLD.conversationId; END;

  CREATE TABLE favoritePhrases (
    phraseId TEXT NOT NULL,
    targetLang TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    PRIMARY KEY (targetLang, phraseId)
  );

  CREATE TABLE favoriteWords (
    word TEXT NOT NULL,
    lang TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    PRIMARY KEY (lang, word)
  );
  `,
];

/** The tables of the latest version, each after those that it references. */
export const TABLE_NAMES = [
  'translations',
  'conversations',
  'turns',
  'favoritePhrases',
  'favoriteWords',
];
