-- A phone database written by 80a113d, with its outbox sent. All routines are Mon-Fri, in January 2027.
-- Mon 4: made Breakfast at 07:00, Gym at 18:00 and Reading at 21:00.
-- Tue 5: opened the day. Cleared Breakfast on the 12th, retyped it on the 13th, dragged it on the 14th.
--        Typed and cleared an entry at 10:00 on the 15th.
-- Sat 9: renamed Breakfast to Porridge, changed Gym to Swim at 19:00, deleted Reading.
BEGIN TRANSACTION;
CREATE TABLE drafts (record_id TEXT PRIMARY KEY, scope TEXT NOT NULL, data TEXT NOT NULL);
CREATE TABLE outbox (
     position INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     entity TEXT NOT NULL,
     record_id TEXT NOT NULL,
     op TEXT NOT NULL,
     payload TEXT NOT NULL,
     queued_at TEXT NOT NULL,
     attempts INTEGER NOT NULL DEFAULT 0,
     next_try_at TEXT,
     rejection TEXT
   );
CREATE TABLE records (
     id TEXT PRIMARY KEY,
     entity TEXT NOT NULL,
     scope TEXT NOT NULL,
     phrase TEXT,
     data TEXT NOT NULL
   );
INSERT INTO "records" VALUES('d8beb085-29c7-54a5-8f65-f4bb64e76d91','DiaryEntry','2027-01-05','breakfast','{"id":"d8beb085-29c7-54a5-8f65-f4bb64e76d91","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"userId":"user","date":"2027-01-05","hour":7,"slot":"A","text":"Breakfast","segmentId":null,"taskId":null,"fromRoutineId":"343e001e-3873-41d4-9fc5-1c9365f3b795","otherTexts":[]}');
INSERT INTO "records" VALUES('97845d7a-29d2-52c8-ad97-39f85f8d45d3','DiaryEntry','2027-01-05','gym','{"id":"97845d7a-29d2-52c8-ad97-39f85f8d45d3","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"userId":"user","date":"2027-01-05","hour":18,"slot":"A","text":"Gym","segmentId":null,"taskId":null,"fromRoutineId":"91bf8fa4-8edc-4f8d-a202-806c9f5b0ac5","otherTexts":[]}');
INSERT INTO "records" VALUES('b5858cb9-cb93-575c-ab62-73e667db9985','DiaryEntry','2027-01-05','reading','{"id":"b5858cb9-cb93-575c-ab62-73e667db9985","updatedAt":"1970-01-01T00:00:00.000Z","deleted":false,"userId":"user","date":"2027-01-05","hour":21,"slot":"A","text":"Reading","segmentId":null,"taskId":null,"fromRoutineId":"a09e63e8-53b5-447c-81a3-079de4f04132","otherTexts":[]}');
INSERT INTO "records" VALUES('eb8d9295-cc66-578a-9eb9-bc3eaed0f577','DiaryEntry','2027-01-12',NULL,'{"id":"eb8d9295-cc66-578a-9eb9-bc3eaed0f577","updatedAt":"2027-01-05T12:00:00.000Z","deleted":true,"userId":"user","date":"2027-01-12","hour":7,"slot":"A","text":"","segmentId":null,"taskId":null,"fromRoutineId":null,"otherTexts":[]}');
INSERT INTO "records" VALUES('e650d839-7eaa-51c2-895b-65728efb2169','DiaryEntry','2027-01-13','pancakes','{"id":"e650d839-7eaa-51c2-895b-65728efb2169","updatedAt":"2027-01-05T12:00:00.000Z","deleted":false,"userId":"user","date":"2027-01-13","hour":7,"slot":"A","text":"Pancakes","segmentId":null,"taskId":null,"fromRoutineId":null,"otherTexts":[]}');
INSERT INTO "records" VALUES('03f72169-fca0-519d-9723-cb7b437f706c','DiaryEntry','2027-01-14','breakfast','{"id":"03f72169-fca0-519d-9723-cb7b437f706c","updatedAt":"2027-01-05T12:00:00.000Z","deleted":false,"userId":"user","date":"2027-01-14","hour":8,"slot":"A","text":"Breakfast","segmentId":null,"taskId":null,"fromRoutineId":"343e001e-3873-41d4-9fc5-1c9365f3b795","otherTexts":[]}');
INSERT INTO "records" VALUES('d380a771-5f9a-5a75-a470-085857510033','DiaryEntry','2027-01-14',NULL,'{"id":"d380a771-5f9a-5a75-a470-085857510033","updatedAt":"2027-01-05T12:00:00.000Z","deleted":true,"userId":"user","date":"2027-01-14","hour":7,"slot":"A","text":"","segmentId":null,"taskId":null,"fromRoutineId":null,"otherTexts":[]}');
INSERT INTO "records" VALUES('c42ce2ac-f7c5-5859-900a-a3475a5c6939','DiaryEntry','2027-01-15',NULL,'{"id":"c42ce2ac-f7c5-5859-900a-a3475a5c6939","updatedAt":"2027-01-05T12:00:00.001Z","deleted":true,"userId":"user","date":"2027-01-15","hour":10,"slot":"A","text":"","segmentId":null,"taskId":null,"fromRoutineId":null,"otherTexts":[]}');
INSERT INTO "records" VALUES('343e001e-3873-41d4-9fc5-1c9365f3b795','Routine','',NULL,'{"id":"343e001e-3873-41d4-9fc5-1c9365f3b795","updatedAt":"2027-01-09T12:00:00.000Z","deleted":false,"userId":"user","text":"Porridge","weekdays":[1,2,3,4,5],"hour":7,"slot":"A","segmentId":null,"active":true,"createdAt":"2027-01-04T12:00:00.000Z"}');
INSERT INTO "records" VALUES('91bf8fa4-8edc-4f8d-a202-806c9f5b0ac5','Routine','',NULL,'{"id":"91bf8fa4-8edc-4f8d-a202-806c9f5b0ac5","updatedAt":"2027-01-09T12:00:00.000Z","deleted":false,"userId":"user","text":"Swim","weekdays":[1,2,3,4,5],"hour":19,"slot":"A","segmentId":null,"active":true,"createdAt":"2027-01-04T12:00:00.001Z"}');
INSERT INTO "records" VALUES('a09e63e8-53b5-447c-81a3-079de4f04132','Routine','',NULL,'{"id":"a09e63e8-53b5-447c-81a3-079de4f04132","updatedAt":"2027-01-09T12:00:00.000Z","deleted":true,"userId":"user","text":"Reading","weekdays":[1,2,3,4,5],"hour":21,"slot":"A","segmentId":null,"active":true,"createdAt":"2027-01-04T12:00:00.002Z"}');
CREATE TABLE routine_visits (
     date TEXT NOT NULL,
     routine_id TEXT NOT NULL,
     PRIMARY KEY (date, routine_id)
   ) WITHOUT ROWID;
INSERT INTO "routine_visits" VALUES('2027-01-05','343e001e-3873-41d4-9fc5-1c9365f3b795');
INSERT INTO "routine_visits" VALUES('2027-01-05','91bf8fa4-8edc-4f8d-a202-806c9f5b0ac5');
INSERT INTO "routine_visits" VALUES('2027-01-05','a09e63e8-53b5-447c-81a3-079de4f04132');
CREATE TABLE stored_values (name TEXT PRIMARY KEY, data TEXT NOT NULL);
CREATE INDEX records_by_scope ON records (entity, scope);
CREATE INDEX records_by_phrase ON records (phrase, scope) WHERE phrase IS NOT NULL;
CREATE INDEX records_by_task ON records (data ->> 'taskId') WHERE data ->> 'taskId' IS NOT NULL;
CREATE INDEX open_cycles ON records (scope) WHERE entity = 'Cycle' AND data ->> 'status' = 'open';
CREATE INDEX outbox_by_record ON outbox (record_id);
COMMIT;
PRAGMA user_version = 1;
