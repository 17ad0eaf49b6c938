import click
from cryptography.fernet import InvalidToken
from flask import Blueprint

from shopbell.core.database import db
from shopbell.services import key_rotation

blueprint = Blueprint("key_commands", __name__, cli_group=None)


@blueprint.cli.command("rotate-encryption-key")
def rotate_encryption_key() -> None:
    """Encrypt every stored credential again, with ENCRYPTION_KEY. Safe to interrupt and repeat."""
    unreadable_values = []
    for column in key_rotation.list_encrypted_columns():
        row_count = 0
        for row_id in key_rotation.list_encrypted_row_ids(column):
            try:
                key_rotation.reencrypt_value(column, row_id)
                row_count += 1
            except InvalidToken:
                unreadable_values.append(f"{column} of row {row_id}")
            # A transaction that locks one row cannot deadlock with a running server.
            db.session.commit()
        click.echo(f"{column}: {row_count} re-encrypted")
    if unreadable_values:
        raise click.ClickException(
            "No configured key decrypts these values, which are unchanged. "
            "Add their key to ENCRYPTION_FALLBACK_KEYS.\n" + "\n".join(unreadable_values)
        )
