ALTER TABLE profiles ADD COLUMN is_chat_suspended boolean NOT NULL DEFAULT false;
