"""Create extensions and functions"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    # Dotless ı has no Unicode decomposition, so it is translated. The root collation lowers I to i.
    op.execute(r"""
        CREATE FUNCTION fold_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN lower(
            regexp_replace(normalize(translate(value, 'ı', 'i'), NFD), '[\u0300-\u036f]', '', 'g') COLLATE "und-x-icu"
        )
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION fold_search_text")
