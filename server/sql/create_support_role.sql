-- The support operator's role. Roles belong to the whole cluster and need CREATEROLE, so no migration creates it.
CREATE ROLE kivam_support NOLOGIN;

GRANT SELECT ON ticket_details, license_details TO kivam_support;
GRANT SELECT, UPDATE (reply, status) ON support_tickets TO kivam_support;
GRANT SELECT (user_id, license_no, license_verified), UPDATE (license_verified) ON dietitian_profiles TO kivam_support;
