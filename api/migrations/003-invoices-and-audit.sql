CREATE TABLE invoices (
  id uuid PRIMARY KEY,
  number text UNIQUE,
  container_id uuid NOT NULL REFERENCES containers,
  bill_to text NOT NULL,
  status text NOT NULL DEFAULT 'DRAFT' CHECK (status IN ('DRAFT', 'ISSUED', 'PAID', 'CANCELLED')),
  subtotal numeric(12, 2) NOT NULL CHECK (subtotal >= 0),
  tax numeric(12, 2) NOT NULL,
  total numeric(12, 2) NOT NULL,
  tax_rate_pct numeric(5, 2),
  credit_allowed boolean NOT NULL DEFAULT false,
  codes_billed_before text[] NOT NULL DEFAULT '{}',
  -- The station's and the container's details as they stood at issue.
  as_issued jsonb,
  issued_at timestamptz(3),
  paid_at timestamptz(3),
  payment_ref text,
  cancel_reason text,
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL,
  CHECK (total = subtotal + tax AND tax = round(subtotal * coalesce(tax_rate_pct, 0) / 100, 2)),
  CHECK ((number IS NULL) = (issued_at IS NULL)),
  CHECK (status = 'CANCELLED' OR (status = 'DRAFT') = (number IS NULL)),
  CHECK ((status = 'PAID') = (paid_at IS NOT NULL))
);
CREATE INDEX ON invoices (container_id);
CREATE INDEX ON invoices (status, id);

CREATE TABLE invoice_lines (
  id uuid PRIMARY KEY,
  invoice_id uuid NOT NULL REFERENCES invoices,
  position integer NOT NULL,
  code text NOT NULL,
  description text NOT NULL,
  unit text NOT NULL,
  qty numeric NOT NULL CHECK (qty >= 0),
  rate numeric(10, 2) NOT NULL CHECK (rate >= 0),
  amount numeric(12, 2) NOT NULL CHECK (amount = round(qty * rate, 2)),
  from_day integer,
  UNIQUE (invoice_id, position)
);

CREATE TABLE storage_waivers (
  id uuid PRIMARY KEY,
  container_id uuid NOT NULL REFERENCES containers,
  code text NOT NULL,
  from_day integer NOT NULL,
  qty numeric NOT NULL CHECK (qty > 0)
);
CREATE INDEX ON storage_waivers (container_id);

CREATE TABLE audit_events (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  container_id uuid REFERENCES containers,
  action text NOT NULL,
  summary text NOT NULL,
  from_status text,
  to_status text,
  reason text,
  changes jsonb,
  -- Null when the change came from the server's command line.
  user_id uuid REFERENCES users,
  at timestamptz(3) NOT NULL
);
CREATE INDEX ON audit_events (container_id);
CREATE INDEX ON audit_events (at, seq);
CREATE INDEX ON audit_events (user_id, at, seq);
CREATE INDEX ON audit_events (entity, at, seq);
CREATE INDEX ON audit_events (user_id, entity, at, seq);

CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Audit events are never changed or deleted.';
END $$;
CREATE TRIGGER keep BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events EXECUTE FUNCTION refuse_audit_change();
