"""Create vehicles, detectors and reservations."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

TIMESTAMP = sa.DateTime(timezone=True)
ENUM = sa.String(32)


def upgrade() -> None:
    op.execute("CREATE COLLATION numeric_order (provider = icu, locale = 'und-u-kn-true')")
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), nullable=False),
        sa.Column("name", sa.Text(collation="numeric_order"), nullable=False),
        sa.Column("plate", sa.Text, nullable=False),
        sa.Column("odometer_km", sa.Integer, nullable=False),
        sa.Column("archived_at", TIMESTAMP),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Index(None, "org_id", "name"),
        sa.Index(
            "ix_vehicles_plate",
            "org_id",
            sa.text("lower(translate(plate, ' -‐−ー・', ''))"),
            unique=True,
            postgresql_where=sa.text("archived_at IS NULL"),
        ),
    )
    op.create_table(
        "detectors",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), nullable=False),
        sa.Column("owner_user_id", sa.Uuid, sa.ForeignKey("users.id")),
        sa.Column("maker", sa.Text, nullable=False),
        sa.Column("model", sa.Text, nullable=False),
        sa.Column("serial", sa.Text, nullable=False),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("unit", ENUM, nullable=False),
        sa.Column("ble_adapter_id", sa.Text),
        sa.Column("ble_device_id", sa.Text),
        sa.Column("archived_at", TIMESTAMP),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Index(None, "org_id", "owner_user_id"),
    )
    op.create_table(
        "reservations",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), nullable=False),
        sa.Column("vehicle_id", sa.Uuid, sa.ForeignKey("vehicles.id"), nullable=False),
        sa.Column("driver_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("start_at", TIMESTAMP, nullable=False),
        sa.Column("end_at", TIMESTAMP, nullable=False),
        sa.Column("pre_window_opens_at", TIMESTAMP, nullable=False),
        sa.Column("post_window_closes_at", TIMESTAMP, nullable=False),
        sa.Column("take_home_return_at", TIMESTAMP),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("in_use_at", TIMESTAMP),
        sa.Column("returned_at", TIMESTAMP),
        sa.Column("pre_check_id", sa.Uuid),
        sa.Column("post_check_id", sa.Uuid),
        sa.Column("has_not_detected_pre_check", sa.Boolean, nullable=False),
        sa.Column("next_update_at", TIMESTAMP),
        sa.CheckConstraint("end_at > start_at", name="end_after_start"),
        sa.Index(
            "ix_reservations_period",
            "org_id",
            "start_at",
            sa.text("greatest(end_at, take_home_return_at)"),
        ),
        sa.Index(None, "vehicle_id", "start_at"),
        sa.Index(None, "driver_id", "start_at"),
        sa.Index(None, "driver_id", "end_at"),
        sa.Index(None, "next_update_at", postgresql_where=sa.text("next_update_at IS NOT NULL")),
    )
    # btree_gist lets an exclusion constraint compare a UUID for equality.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    for holder_column in ("vehicle_id", "driver_id"):
        op.execute(
            f"ALTER TABLE reservations ADD CONSTRAINT ex_reservations_{holder_column}"
            f" EXCLUDE USING gist ({holder_column} WITH =, tstzrange(start_at, end_at) WITH &&)"
            " WHERE (status <> 'cancelled')"
        )


def downgrade() -> None:
    for table_name in ("reservations", "detectors", "vehicles"):
        op.drop_table(table_name)
    op.execute("DROP COLLATION numeric_order")
