-- Up Migration

-- E-mail addresses stay out of `users`, so that no join for an author can reach one.
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email_hash text NOT NULL,
  code_hash text NOT NULL,
  digit_count smallint NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (email_hash);

-- One row for each counted action. A row counts against its key until it expires.
CREATE TABLE quota_usages (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  key text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON quota_usages (key, expires_at);

CREATE TYPE user_role AS ENUM ('member', 'moderator');
CREATE TYPE user_status AS ENUM ('active', 'suspended', 'deleted');
CREATE TYPE report_reason AS ENUM ('slander', 'solicitation', 'personalInfo', 'sexual', 'other');
CREATE TYPE mbti AS ENUM (
  'INTJ', 'INTP', 'ENTJ', 'ENTP', 'INFJ', 'INFP', 'ENFJ', 'ENFP',
  'ISTJ', 'ISFJ', 'ESTJ', 'ESFJ', 'ISTP', 'ISFP', 'ESTP', 'ESFP'
);

CREATE TABLE avatars (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  image bytea NOT NULL
);

-- `id` equals the account's id. It is no foreign key, because the row outlives a deleted account.
CREATE TABLE users (
  id uuid PRIMARY KEY,
  nickname text,
  nickname_key text CONSTRAINT users_nickname_unique UNIQUE,
  mbti mbti,
  avatar_id uuid UNIQUE REFERENCES avatars ON DELETE SET NULL,
  role user_role NOT NULL DEFAULT 'member',
  status user_status NOT NULL DEFAULT 'active',
  suspension_reason report_reason,
  version integer NOT NULL DEFAULT 1,
  age_confirmed_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK ((status = 'deleted') = (nickname IS NULL)),
  CHECK ((nickname IS NULL) = (nickname_key IS NULL))
);
