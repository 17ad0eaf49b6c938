import psycopg
from psycopg import sql
from sqlalchemy import make_url


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    name = make_url(database_url).database
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def disable_synchronous_commit(database_url: str) -> None:
    """Let commits return before they reach the disk. Other sessions still see them at once."""
    name = sql.Identifier(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("ALTER DATABASE {} SET synchronous_commit = off").format(name))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def connect_to_server(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)
