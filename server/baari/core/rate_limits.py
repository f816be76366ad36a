from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

# Without Redis, each process counts in its own memory.
limiter = Limiter(
    get_remote_address,
    in_memory_fallback_enabled=True,
    storage_options={"socket_timeout": 1, "socket_connect_timeout": 1},
)
