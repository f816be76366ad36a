from typing import Any

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

# A request can wait for two of these timeouts and for the broker's 1 s, and still answer in 2 s.
STORAGE_OPTIONS: dict[str, Any] = {"socket_timeout": 0.25, "socket_connect_timeout": 0.25}

# Without Redis, each process counts in its own memory.
limiter = Limiter(
    get_remote_address, in_memory_fallback_enabled=True, storage_options=STORAGE_OPTIONS
)
