"""Create the ticket trigger and the support operator's views"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # SECURITY DEFINER lets the operator's role notify a user without any privilege on notifications.
    # The payloads are the events of kivam/realtime/events.py.
    op.execute("""
        CREATE FUNCTION handle_ticket_update() RETURNS trigger
        LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
        BEGIN
            IF NEW.reply IS NULL THEN
                NEW.replied_at := NULL;
            ELSIF NEW.reply IS DISTINCT FROM OLD.reply THEN
                NEW.replied_at := now();
                IF NEW.status <> 'closed' OR OLD.status = 'closed' THEN
                    NEW.status := 'answered';
                END IF;
                INSERT INTO notifications (user_id, kind, ticket_id) VALUES (NEW.user_id, 'ticket_answered', NEW.id);
                PERFORM pg_notify('kivam_events', json_build_object('type', 'work_queued', 'queue', 'pushes')::text);
            END IF;
            PERFORM pg_notify('kivam_events', json_build_object(
                'type', 'resource_changed', 'userIds', ARRAY[NEW.user_id], 'resource', 'ticket', 'resourceId', NEW.id
            )::text);
            RETURN NEW;
        END $$
    """)
    op.execute("REVOKE EXECUTE ON FUNCTION handle_ticket_update FROM PUBLIC")
    op.execute("""
        CREATE TRIGGER handle_ticket_update BEFORE UPDATE OF reply, status ON support_tickets
        FOR EACH ROW EXECUTE FUNCTION handle_ticket_update()
    """)
    # A view reads with its owner's privileges, so the operator sees only the people that a ticket or license names.
    op.execute("""
        CREATE VIEW ticket_details WITH (security_barrier) AS
        SELECT ticket.id, ticket.status, ticket.created_at, ticket.subject, ticket.message, ticket.reply,
            author.full_name, author.phone, author.role, author.locale,
            appointment.start AS appointment_start, appointment.status AS appointment_status,
            other_party.full_name AS other_party_name, other_party.phone AS other_party_phone
        FROM support_tickets AS ticket
        JOIN users AS author ON author.id = ticket.user_id
        LEFT JOIN appointments AS appointment ON appointment.id = ticket.appointment_id
        LEFT JOIN users AS other_party ON other_party.id =
            CASE author.role WHEN 'client' THEN appointment.dietitian_id ELSE appointment.client_id END
    """)
    op.execute("""
        CREATE VIEW license_details WITH (security_barrier) AS
        SELECT profile.user_id, dietitian.full_name, dietitian.phone,
            profile.license_no, profile.license_verified, profile.published
        FROM dietitian_profiles AS profile
        JOIN users AS dietitian ON dietitian.id = profile.user_id
        WHERE profile.license_no IS NOT NULL
    """)


def downgrade() -> None:
    op.execute("DROP VIEW license_details, ticket_details")
    op.execute("DROP FUNCTION handle_ticket_update CASCADE")
