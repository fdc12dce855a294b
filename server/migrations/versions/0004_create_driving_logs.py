"""Create driving logs."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "driving_logs",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("org_id", sa.Uuid, sa.ForeignKey("organizations.id"), nullable=False),
        sa.Column(
            "reservation_id", sa.Uuid, sa.ForeignKey("reservations.id"), nullable=False, unique=True
        ),
        sa.Column("driver_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("vehicle_id", sa.Uuid, sa.ForeignKey("vehicles.id"), nullable=False),
        sa.Column("start_at", TIMESTAMP, nullable=False),
        sa.Column("pre_check_id", sa.Uuid, sa.ForeignKey("checks.id")),
        sa.Column("post_check_id", sa.Uuid, sa.ForeignKey("checks.id")),
        sa.Column("odo_start", sa.Integer),
        sa.Column("odo_end", sa.Integer),
        sa.Column("destination", sa.Text, nullable=False),
        sa.Column("purpose", sa.Text, nullable=False),
        sa.Column("notes", sa.Text, nullable=False),
        sa.Column("take_home", sa.Boolean, nullable=False),
        sa.Column("take_home_return_at", TIMESTAMP),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("submitted_at", TIMESTAMP),
        sa.Column("routing_due_at", TIMESTAMP),
        sa.Column("reviewer_id", sa.Uuid, sa.ForeignKey("users.id")),
        sa.Column("review_comment", sa.Text),
        sa.Column("reviewed_at", TIMESTAMP),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Index(None, "org_id", "start_at", "id"),
        sa.Index(None, "org_id", "status", "start_at", "id"),
        sa.Index(None, "driver_id", "start_at", "id"),
        sa.Index(None, "driver_id", "status", "start_at", "id"),
        sa.Index(None, "vehicle_id", "start_at", "id"),
        sa.Index(None, "vehicle_id", "status", "start_at", "id"),
        sa.Index(None, "routing_due_at", postgresql_where=sa.text("routing_due_at IS NOT NULL")),
    )
    # Has the same purpose as st_checks.
    op.execute(
        "CREATE STATISTICS st_driving_logs (dependencies) ON org_id, vehicle_id FROM driving_logs"
    )


def downgrade() -> None:
    op.drop_table("driving_logs")
