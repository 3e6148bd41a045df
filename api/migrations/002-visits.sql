CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE DOMAIN visit_status AS text
  CHECK (VALUE IN ('AT_PORT', 'LOADED', 'IN_TRANSIT', 'IN_YARD', 'CLEARED', 'DESTUFFED', 'DELIVERED', 'HOLD'));

-- Every one or two characters of a text, for searches too short to have a trigram.
CREATE FUNCTION short_pieces(whole text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN string_to_array(whole, NULL) || ARRAY(SELECT substr(whole, generate_series(1, length(whole) - 1), 2));

-- One row for each visit. Whatever changes a visit or its records locks this row first.
CREATE TABLE containers (
  id uuid PRIMARY KEY,
  number text NOT NULL CHECK (number ~ '^[A-Z]{4}[0-9]{7}$'),
  check_digit_reason text,
  size_type text NOT NULL CHECK (size_type IN ('20GP', '40GP', '40HC', '20RF', '40RF')),
  load_type text NOT NULL CHECK (load_type IN ('FCL', 'LCL')),
  vessel_voyage text NOT NULL,
  bl_number text NOT NULL,
  consignee text NOT NULL,
  cha_firm_id uuid REFERENCES cha_firms,
  seal_no text NOT NULL,
  arrival_date date NOT NULL,
  destuff_enabled boolean NOT NULL DEFAULT false,
  version integer NOT NULL DEFAULT 1,

  status visit_status NOT NULL DEFAULT 'AT_PORT',
  prior_status visit_status,
  held_at timestamptz(3),
  yard_slot text,
  gate_in_at timestamptz(3),
  gate_out_at timestamptz(3),
  last_movement_at timestamptz(3),
  last_location text,
  truck_no text,
  driver text,
  current_seal_no text,
  flags jsonb NOT NULL DEFAULT '[]',
  acknowledged jsonb NOT NULL DEFAULT '[]',
  customs_status text,
  invoice_gate text NOT NULL DEFAULT 'NO_INVOICE',
  settled_days jsonb,
  destuffed_at timestamptz(3),
  delivered_at timestamptz(3),
  delivery_request jsonb,
  withdrawn_at timestamptz(3),
  opening jsonb,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,

  revision integer NOT NULL DEFAULT 1,
  changed_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  former_firm_ids uuid[] NOT NULL DEFAULT '{}',
  reassigned_xid xid8,
  closed_at timestamptz(3) GENERATED ALWAYS AS (
    coalesce(withdrawn_at, CASE WHEN status = 'DELIVERED' AND gate_out_at IS NOT NULL THEN greatest(delivered_at, gate_out_at) END)
  ) STORED,
  -- Its parts are joined by a character that nobody can type.
  search_key text GENERATED ALWAYS AS (
    upper(regexp_replace(number || chr(1) || coalesce(truck_no, '') || chr(1) || bl_number || chr(1) || consignee, '[\s-]', '', 'g'))
  ) STORED,
  -- The stay at which the first unbilled storage day begins.
  settled_span interval GENERATED ALWAYS AS (
    (settled_days -> 0 ->> 1)::integer * interval '24 hours' + interval '1 minute'
  ) STORED,

  CONSTRAINT hold_remembers_status CHECK ((status = 'HOLD') = (prior_status IS NOT NULL)),
  CONSTRAINT arrival_has_gate_in CHECK (
    (coalesce(prior_status, status) IN ('AT_PORT', 'LOADED', 'IN_TRANSIT')) = (gate_in_at IS NULL)
  ),
  CONSTRAINT only_empty_or_delivered_leaves CHECK (gate_out_at IS NULL OR destuffed_at IS NOT NULL OR status = 'DELIVERED'),
  CONSTRAINT slot_is_on_site CHECK (yard_slot IS NULL OR (gate_in_at IS NOT NULL AND gate_out_at IS NULL)),
  CONSTRAINT delivery_has_time CHECK ((status = 'DELIVERED') = (delivered_at IS NOT NULL)),
  CONSTRAINT withdrawn_never_came CHECK (withdrawn_at IS NULL OR gate_in_at IS NULL)
);
CREATE UNIQUE INDEX containers_arrival ON containers (number, arrival_date) WHERE withdrawn_at IS NULL;
CREATE UNIQUE INDEX containers_current_visit ON containers (number) WHERE gate_out_at IS NULL AND withdrawn_at IS NULL;
CREATE INDEX ON containers (arrival_date, id);
CREATE INDEX ON containers (status, arrival_date, id);
CREATE INDEX ON containers (cha_firm_id, arrival_date, id);
CREATE INDEX ON containers (closed_at, status);
CREATE INDEX ON containers (changed_xid);
CREATE INDEX containers_opening_stock ON containers (id) WHERE opening IS NOT NULL;
CREATE INDEX ON containers (delivered_at) WHERE delivered_at IS NOT NULL;
CREATE INDEX containers_search ON containers USING gin (search_key gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX containers_short_search ON containers USING gin (short_pieces(search_key)) WITH (fastupdate = off)
  WHERE closed_at IS NOT NULL;
-- A finer sample lets the planner tell a rare name from a common one.
ALTER TABLE containers ALTER search_key SET STATISTICS 1000;
CREATE INDEX containers_to_bill ON containers (gate_in_at, id)
  WHERE gate_in_at IS NOT NULL
    AND (gate_out_at IS NULL OR invoice_gate = 'NO_INVOICE' OR gate_out_at - gate_in_at >= settled_span);

-- Refreshes follow these stamps, so no update can leave them out.
CREATE FUNCTION stamp_container() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.revision := OLD.revision + 1;
  NEW.changed_xid := pg_current_xact_id();
  IF OLD.cha_firm_id IS NOT NULL AND OLD.cha_firm_id IS DISTINCT FROM NEW.cha_firm_id THEN
    NEW.former_firm_ids := OLD.former_firm_ids || OLD.cha_firm_id;
    NEW.reassigned_xid := NEW.changed_xid;
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER stamp BEFORE UPDATE ON containers FOR EACH ROW EXECUTE FUNCTION stamp_container();

-- Movements, de-stuffs and deliveries share one order, since they are voided latest first.
CREATE SEQUENCE record_seq;

CREATE TABLE customs_entries (
  id uuid PRIMARY KEY,
  container_id uuid NOT NULL REFERENCES containers,
  be_number text NOT NULL,
  be_date date NOT NULL,
  duty_amount numeric(12, 2) NOT NULL CHECK (duty_amount >= 0),
  status text NOT NULL CHECK (status IN ('FILED', 'ASSESSED', 'DUTY_PAID', 'OUT_OF_CHARGE', 'HELD')),
  out_of_charge_date date,
  doc_urls text[] NOT NULL DEFAULT '{}',
  cha_firm_id uuid REFERENCES cha_firms,
  -- Who set the present status.
  user_id uuid NOT NULL REFERENCES users,
  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz(3) NOT NULL,
  voided_at timestamptz(3),
  void_reason text,
  CHECK (status <> 'OUT_OF_CHARGE' OR out_of_charge_date IS NOT NULL)
);
CREATE INDEX ON customs_entries (container_id);
CREATE UNIQUE INDEX customs_entries_bill ON customs_entries (container_id, be_number) WHERE voided_at IS NULL;

CREATE TABLE manifest_lines (
  id uuid PRIMARY KEY,
  container_id uuid NOT NULL REFERENCES containers,
  line_no integer NOT NULL,
  house_bl text,
  consignee text,
  marks text NOT NULL,
  description text,
  packages integer NOT NULL CHECK (packages > 0),
  package_type text NOT NULL,
  weight_kg numeric(10, 2) NOT NULL CHECK (weight_kg >= 0),
  version integer NOT NULL DEFAULT 1,
  UNIQUE (container_id, line_no)
);

CREATE TABLE destuffs (
  id uuid PRIMARY KEY,
  seq bigint NOT NULL DEFAULT nextval('record_seq'),
  container_id uuid NOT NULL REFERENCES containers,
  started_at timestamptz(3),
  at timestamptz(3) NOT NULL,
  seal_intact boolean,
  seal_no text,
  expected_seal_no text,
  remark text,
  user_id uuid NOT NULL REFERENCES users,
  received_at timestamptz(3) NOT NULL,
  voided_at timestamptz(3),
  void_reason text
);
CREATE INDEX ON destuffs (container_id);
CREATE UNIQUE INDEX ON destuffs (container_id) WHERE voided_at IS NULL;

CREATE TABLE cargo_lines (
  id uuid PRIMARY KEY,
  container_id uuid NOT NULL REFERENCES containers,
  -- Null for cargo that was in the shed at the opening balance.
  destuff_id uuid REFERENCES destuffs,
  line_no integer NOT NULL,
  house_bl text,
  consignee text,
  marks text NOT NULL,
  description text,
  packages integer NOT NULL CHECK (packages >= 0),
  package_type text NOT NULL,
  weight_kg numeric(10, 2) NOT NULL CHECK (weight_kg >= 0),
  condition text NOT NULL CHECK (condition IN ('GOOD', 'DAMAGED', 'SHORT')),
  warehouse_loc text NOT NULL,
  manifest_packages integer,
  manifest_weight_kg numeric(10, 2),
  damaged_packages integer NOT NULL DEFAULT 0,
  delivered_packages integer NOT NULL DEFAULT 0,
  remark text,
  photo_urls text[] NOT NULL DEFAULT '{}',
  voided_at timestamptz(3),
  CONSTRAINT delivered_within_received CHECK (delivered_packages BETWEEN 0 AND packages),
  CONSTRAINT damaged_within_received CHECK (damaged_packages BETWEEN 0 AND packages),
  CONSTRAINT nothing_received_is_short CHECK (packages > 0 OR condition = 'SHORT')
);
CREATE INDEX ON cargo_lines (container_id);

CREATE TABLE deliveries (
  id uuid PRIMARY KEY,
  seq bigint NOT NULL DEFAULT nextval('record_seq'),
  container_id uuid NOT NULL REFERENCES containers,
  cargo_line_id uuid REFERENCES cargo_lines,
  packages integer CHECK (packages > 0),
  recipient text NOT NULL,
  vehicle_no text NOT NULL,
  gate_pass_no text NOT NULL UNIQUE,
  at timestamptz(3) NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  received_at timestamptz(3) NOT NULL,
  voided_at timestamptz(3),
  void_reason text,
  CHECK ((cargo_line_id IS NULL) = (packages IS NULL))
);
CREATE INDEX ON deliveries (container_id);

CREATE TABLE movements (
  id uuid PRIMARY KEY,
  seq bigint NOT NULL DEFAULT nextval('record_seq'),
  container_id uuid NOT NULL REFERENCES containers,
  type text NOT NULL CHECK (type IN ('PORT_LOADING', 'PORT_TO_CFS', 'GATE_IN', 'YARD_SHIFT', 'GATE_OUT')),
  at timestamptz(3) NOT NULL,
  location text NOT NULL,
  truck_no text,
  driver text,
  seal_intact boolean,
  seal_no text,
  expected_seal_no text,
  damage jsonb NOT NULL DEFAULT '[]',
  remark text,
  photo_urls text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_urls) <= 5),
  entered_late boolean NOT NULL DEFAULT false,
  late_report boolean NOT NULL DEFAULT false,
  delivery_id uuid REFERENCES deliveries,
  user_id uuid NOT NULL REFERENCES users,
  received_at timestamptz(3) NOT NULL,
  voided_at timestamptz(3),
  void_reason text,
  CHECK (seal_intact IS NOT NULL OR type NOT IN ('PORT_LOADING', 'GATE_IN'))
);
CREATE INDEX ON movements (container_id);
CREATE INDEX movements_through_gate ON movements (at, id) INCLUDE (type)
  WHERE type IN ('GATE_IN', 'GATE_OUT') AND voided_at IS NULL AND NOT late_report;

CREATE TABLE uploads (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  media_type text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  attached_at timestamptz(3),
  -- Null on an attached upload for the station's logo.
  container_id uuid REFERENCES containers
);
CREATE INDEX ON uploads (created_at) WHERE attached_at IS NULL;
