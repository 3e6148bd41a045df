CREATE TABLE cha_firms (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  licence_no text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  version integer NOT NULL DEFAULT 1
);
CREATE UNIQUE INDEX cha_firms_licence ON cha_firms (lower(licence_no));

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL CONSTRAINT users_email UNIQUE CHECK (email = lower(email)),
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('operator', 'cha', 'accounts', 'admin')),
  cha_firm_id uuid REFERENCES cha_firms,
  active boolean NOT NULL DEFAULT true,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  invited_at timestamptz(3),
  last_signed_in_at timestamptz(3),
  CHECK ((role = 'cha') = (cha_firm_id IS NOT NULL))
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- One row for each sign-in under way: first the mailed code, then the grant that the app trades for a session.
CREATE TABLE sign_ins (
  challenge text PRIMARY KEY,
  email text NOT NULL,
  redirect_uri text NOT NULL,
  code_hash text,
  tries integer NOT NULL,
  grant_hash text UNIQUE,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  used integer NOT NULL,
  resets_at timestamptz(3) NOT NULL
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  reply json,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);

CREATE TABLE station (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  version integer NOT NULL DEFAULT 1,
  group_name text,
  name text,
  address text,
  phone text,
  email text,
  custodian_code text,
  tax_number text,
  logo_url text,
  time_zone text,
  currency text,
  tax_rate_pct numeric(5, 2) CHECK (tax_rate_pct BETWEEN 0 AND 100),
  overdue_hours integer NOT NULL DEFAULT 6,
  skipped_steps text[] NOT NULL DEFAULT '{}',
  tariff_version integer NOT NULL DEFAULT 1,
  -- Counts every set-up change, so that a refresh can tell whether to send the set-up again.
  setup_revision integer NOT NULL DEFAULT 1
);
CREATE UNIQUE INDEX station_is_single ON station ((true));
INSERT INTO station DEFAULT VALUES;

CREATE TABLE yard_blocks (
  id uuid PRIMARY KEY,
  code text NOT NULL CONSTRAINT yard_blocks_code UNIQUE,
  kind text NOT NULL CHECK (kind IN ('GENERAL', 'REEFER')),
  rows integer NOT NULL CHECK (rows > 0),
  bays integer NOT NULL CHECK (bays > 0),
  tiers integer NOT NULL CHECK (tiers > 0),
  closed_slots text[] NOT NULL DEFAULT '{}',
  version integer NOT NULL DEFAULT 1
);

CREATE TABLE list_items (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('PORT_TERMINAL', 'SHED_LOCATION', 'PACKAGE_TYPE')),
  name text NOT NULL,
  retired boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX ON list_items (kind, lower(name));

CREATE TABLE tariffs (
  code text PRIMARY KEY,
  position integer NOT NULL,
  description text NOT NULL,
  unit text NOT NULL CHECK (unit IN ('PER_CONTAINER', 'PER_DAY', 'PER_TONNE', 'FIXED')),
  rate numeric(10, 2) NOT NULL CHECK (rate >= 0),
  free_days integer NOT NULL CHECK (free_days >= 0),
  size_types text[] NOT NULL,
  load_type text CHECK (load_type IN ('FCL', 'LCL')),
  suggested boolean NOT NULL
);

-- A row, unlike a sequence, rolls back with its transaction, so numbers have no gaps.
CREATE TABLE counters (
  series text NOT NULL,
  year integer NOT NULL,
  count integer NOT NULL,
  PRIMARY KEY (series, year)
);
