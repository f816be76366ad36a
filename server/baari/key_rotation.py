"""Re-encrypts every stored value with the active key, while the API keeps running."""

from typing import Any

import click
from flask.cli import with_appcontext
from sqlalchemy import Column, bindparam, func, select, text, update

from baari.billing.models import Transaction
from baari.config import get_settings
from baari.core.database import Model, db
from baari.core.encryption import EncryptedText, decrypt_bytes, encrypt_bytes
from baari.core.media import get_media_storage

BATCH_SIZE = 500
PARTIAL_SUFFIX = ".rotating"


def list_encrypted_columns() -> list[Column[Any]]:
    return [
        column
        for table in Model.metadata.sorted_tables
        for column in table.columns
        if isinstance(column.type, EncryptedText)
    ]


def rewrite_values(column: Column[str], parameters: list[dict[str, object]]) -> None:
    (id_column,) = column.table.primary_key
    statement = update(column.table).where(id_column == bindparam("row_id"))
    # The ledger's trigger refuses every UPDATE. No other transaction sees it disabled.
    is_ledger = column.table is Transaction.__table__
    if is_ledger:
        db.session.execute(text("ALTER TABLE transaction DISABLE TRIGGER refuse_modification"))
    db.session.execute(statement.values({column: bindparam("plaintext")}), parameters)
    if is_ledger:
        db.session.execute(text("ALTER TABLE transaction ENABLE TRIGGER refuse_modification"))


def rotate_column(column: Column[str]) -> int:
    """Return the number of rewritten values. Each batch commits, so a run can be resumed."""
    (id_column,) = column.table.primary_key
    first_batch = (
        select(id_column, column)
        .where(func.get_byte(column, 0) != get_settings().active_encryption_key_id)
        .order_by(id_column)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True)
    )
    value_count = 0
    batch = first_batch
    while rows := db.session.execute(batch).all():
        rewrite_values(column, [{"row_id": id_, "plaintext": value} for id_, value in rows])
        db.session.commit()
        value_count += len(rows)
        batch = first_batch.where(id_column > rows[-1][0])
    db.session.commit()
    return value_count


def rotate_media() -> int:
    """Return the number of rewritten objects. A rename replaces each, so none is left partial."""
    objects = get_media_storage().objects
    object_count = 0
    for object_key in [key for key in objects if not key.endswith(PARTIAL_SUFFIX)]:
        ciphertext = objects.get(object_key)  # None if it was deleted since the listing.
        if ciphertext and ciphertext[0] != get_settings().active_encryption_key_id:
            objects[object_key + PARTIAL_SUFFIX] = encrypt_bytes(decrypt_bytes(ciphertext))
            path = f"{objects.root}/{object_key}"
            objects.fs.mv(path + PARTIAL_SUFFIX, path)
            object_count += 1
    return object_count


@click.command("rotate-keys")
@with_appcontext
def rotate_keys() -> None:
    """Re-encrypt all data with ACTIVE_ENCRYPTION_KEY_ID. Safe to interrupt and repeat."""
    for column in list_encrypted_columns():
        click.echo(f"{column}: {rotate_column(column)} re-encrypted")
    click.echo(f"media: {rotate_media()} re-encrypted")
