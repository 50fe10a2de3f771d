-- Up Migration
-- Lets the other phones of a deleted account erase its data. A missing users row would not be proof, because it also
-- results from restoring a backup.
CREATE TABLE deleted_users (id uuid PRIMARY KEY);

-- Down Migration
DROP TABLE deleted_users;
