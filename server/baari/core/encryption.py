"""AES-256-GCM for stored values, and keyed hashes for lookups.

Ciphertext layout: key id (1 byte), nonce (12 bytes), encrypted data with its tag.
"""

import hmac
import os
from functools import cache

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from baari.config import get_settings

NONCE_SIZE = 12
HEADER_SIZE = 1 + NONCE_SIZE


@cache
def get_cipher(key: bytes) -> AESGCM:
    return AESGCM(key)


def encrypt_bytes(plaintext: bytes) -> bytes:
    settings = get_settings()
    key_id = settings.active_encryption_key_id
    nonce = os.urandom(NONCE_SIZE)
    cipher = get_cipher(settings.encryption_keys[key_id])
    return bytes([key_id]) + nonce + cipher.encrypt(nonce, plaintext, None)


def decrypt_bytes(ciphertext: bytes) -> bytes:
    cipher = get_cipher(get_settings().encryption_keys[ciphertext[0]])
    return cipher.decrypt(ciphertext[1:HEADER_SIZE], ciphertext[HEADER_SIZE:], None)


def calculate_hmac(message: str) -> str:
    key = get_settings().hmac_key.get_secret_value().encode()
    return hmac.digest(key, message.encode(), "sha256").hex()


class EncryptedText(TypeDecorator[str]):
    """A string column that is stored as ciphertext."""

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else encrypt_bytes(value.encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else decrypt_bytes(value).decode()
