"""Create checks, confirmations and alerts, and make checks immutable."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

TIMESTAMP = sa.DateTime(timezone=True)
ENUM = sa.String(32)

PARTIAL_CHECK_INDEXES = {
    "detected": "result = 'detected'",
    "corrected": "ocr_corrected",
    "no_location": "lat IS NULL",
    "received_late": "is_received_late",
    "clock_skew": "has_clock_skew",
    "photo_missing": "is_photo_missing",
    "unconfirmed": "NOT is_confirmed",
}
IMMUTABLE_CHECK_COLUMNS = (
    "id, org_id, driver_id, detector_id, reservation_id, vehicle_id, type, value_raw, unit,"
    " value_mg_l, threshold_mg_l, result, method, ocr_corrected, ocr_recognized_value, lat, lng,"
    " measured_at, received_at, clock_skew_seconds"
)


def create_checks() -> None:
    op.create_table(
        "checks",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), nullable=False),
        sa.Column("driver_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("detector_id", sa.Uuid, sa.ForeignKey("detectors.id"), nullable=False),
        sa.Column("reservation_id", sa.Uuid, sa.ForeignKey("reservations.id"), index=True),
        sa.Column("vehicle_id", sa.Uuid, sa.ForeignKey("vehicles.id")),
        sa.Column("type", ENUM, nullable=False),
        sa.Column("value_raw", sa.Numeric, nullable=False),
        sa.Column("unit", ENUM, nullable=False),
        sa.Column("value_mg_l", sa.Numeric(4, 3), nullable=False),
        sa.Column("threshold_mg_l", sa.Numeric(4, 3), nullable=False),
        sa.Column("result", ENUM, nullable=False),
        sa.Column("method", ENUM, nullable=False),
        sa.Column("ocr_corrected", sa.Boolean, nullable=False),
        sa.Column("ocr_recognized_value", sa.Numeric),
        sa.Column("meter_photo_key", sa.Text),
        sa.Column("face_photo_key", sa.Text),
        sa.Column("lat", sa.Numeric(8, 6)),
        sa.Column("lng", sa.Numeric(9, 6)),
        sa.Column("measured_at", TIMESTAMP, nullable=False),
        sa.Column("received_at", TIMESTAMP, nullable=False),
        sa.Column("clock_skew_seconds", sa.Integer),
        sa.Column("is_confirmed", sa.Boolean, nullable=False, server_default=sa.false()),
        sa.Column(
            "effective_at",
            TIMESTAMP,
            sa.Computed("LEAST(measured_at, received_at)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "is_received_late",
            sa.Boolean,
            sa.Computed("received_at - measured_at > interval '15 minutes'", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "has_clock_skew",
            sa.Boolean,
            sa.Computed(
                "abs(coalesce(clock_skew_seconds, 0)) > 300"
                " OR measured_at - received_at > interval '5 minutes'",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "is_photo_missing",
            sa.Boolean,
            sa.Computed(
                "face_photo_key IS NULL OR (method = 'ocr' AND meter_photo_key IS NULL)",
                persisted=True,
            ),
            nullable=False,
        ),
    )
    for column_name in ("org_id", "driver_id", "vehicle_id"):
        op.create_index(None, "checks", [column_name, "effective_at", "id"])
    # Without it, the planner expects few rows for a driver within an organization, and sorts that
    # driver's whole history instead of reading one page from an index.
    op.execute(
        "CREATE STATISTICS st_checks (dependencies) ON org_id, driver_id, vehicle_id FROM checks"
    )
    for name, condition in PARTIAL_CHECK_INDEXES.items():
        op.create_index(
            f"ix_checks_{name}",
            "checks",
            ["org_id", "effective_at", "id"],
            postgresql_where=sa.text(condition),
        )


def create_confirmations() -> None:
    op.create_table(
        "confirmations",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), nullable=False),
        sa.Column("check_id", sa.Uuid, sa.ForeignKey("checks.id"), nullable=False, index=True),
        sa.Column("confirmer_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("method", ENUM, nullable=False),
        sa.Column("instructions", sa.Text, nullable=False),
        sa.Column("notes", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
    )


def create_immutability_triggers() -> None:
    op.execute("""
        CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE restrict_violation
                USING MESSAGE = TG_OP || ' on ' || TG_TABLE_NAME || ' refused: rows are immutable';
        END $$
    """)
    op.execute(f"""
        CREATE TRIGGER refuse_change
        BEFORE DELETE OR TRUNCATE OR UPDATE OF {IMMUTABLE_CHECK_COLUMNS} ON checks
        EXECUTE FUNCTION refuse_change()
    """)
    op.execute("""
        CREATE TRIGGER refuse_photo_change BEFORE UPDATE ON checks FOR EACH ROW
        WHEN (
            (OLD.meter_photo_key IS NOT NULL
                AND NEW.meter_photo_key IS DISTINCT FROM OLD.meter_photo_key)
            OR (OLD.face_photo_key IS NOT NULL
                AND NEW.face_photo_key IS DISTINCT FROM OLD.face_photo_key)
        )
        EXECUTE FUNCTION refuse_change()
    """)
    op.execute("""
        CREATE TRIGGER refuse_change BEFORE DELETE OR TRUNCATE OR UPDATE ON confirmations
        EXECUTE FUNCTION refuse_change()
    """)


def create_alerts() -> None:
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), nullable=False),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("check_id", sa.Uuid, sa.ForeignKey("checks.id")),
        sa.Column(
            "reservation_id",
            sa.Uuid,
            sa.ForeignKey("reservations.id", ondelete="CASCADE"),
            index=True,
        ),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("next_send_at", TIMESTAMP),
        sa.Column("sent_at", TIMESTAMP),
        sa.Column("resolved_at", TIMESTAMP),
        sa.Column("acknowledged_at", TIMESTAMP),
        sa.Column("acknowledged_by_id", sa.Uuid, sa.ForeignKey("users.id")),
        sa.Column("notes", sa.Text, nullable=False),
        sa.CheckConstraint("num_nonnulls(check_id, reservation_id) = 1", name="one_subject"),
    )
    op.create_index(None, "alerts", ["check_id", "kind"], unique=True)
    op.create_index(
        "ix_alerts_unresolved",
        "alerts",
        ["reservation_id", "kind"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(None, "alerts", ["org_id", "created_at", "id"])
    op.create_index(None, "alerts", ["org_id", "kind", "created_at", "id"])
    op.create_index(
        "ix_alerts_open",
        "alerts",
        ["org_id", "kind", "created_at", "id"],
        postgresql_where=sa.text("acknowledged_at IS NULL AND resolved_at IS NULL"),
    )
    op.create_index(
        "ix_alerts_unsent",
        "alerts",
        ["created_at"],
        postgresql_where=sa.text("sent_at IS NULL AND resolved_at IS NULL"),
    )


def upgrade() -> None:
    create_checks()
    create_confirmations()
    create_immutability_triggers()
    create_alerts()


def downgrade() -> None:
    for table_name in ("alerts", "confirmations", "checks"):
        op.drop_table(table_name)
    op.execute("DROP FUNCTION refuse_change")
