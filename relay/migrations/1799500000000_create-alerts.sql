-- Up Migration

CREATE TABLE alerts (
  id text PRIMARY KEY,
  install_id uuid NOT NULL,
  station_id text NOT NULL,
  direction_id text NOT NULL,
  train_id text,
  leave_at timestamptz(3) NOT NULL,
  walk_seconds integer,
  buffer_seconds integer NOT NULL,
  state text NOT NULL
    CHECK (state IN ('scheduled', 'updated', 'fired', 'cancelled', 'missed', 'failed')),
  push_token text,
  CONSTRAINT alerts_private_fields_only_while_active CHECK (
    CASE WHEN state IN ('scheduled', 'updated')
      THEN walk_seconds IS NOT NULL AND push_token IS NOT NULL
      ELSE walk_seconds IS NULL AND push_token IS NULL
    END
  )
);

CREATE INDEX alerts_active_leave_at_index ON alerts (leave_at, id)
  WHERE state IN ('scheduled', 'updated');
CREATE INDEX alerts_install_id_index ON alerts (install_id);

-- Down Migration

DROP TABLE alerts;
