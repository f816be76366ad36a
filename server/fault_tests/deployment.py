"""The production entry point with two workers, behind nginx."""

from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import psutil
import requests
from alembic import command

from fault_tests.services import Certificates, Nginx, Postgres, Redis
from tests.support.environment import build_alembic_config
from tests.support.live_server import LiveServer, run_gunicorn, wait_until

WORKER_COUNT = 2


@dataclass(frozen=True)
class Deployment:
    postgres: Postgres
    redis: Redis
    api: LiveServer
    proxy: Nginx
    ca_path: Path
    log_path: Path

    def send_request(self, method, path, access_token=None, **arguments):
        headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}
        url = self.proxy.url + path
        return requests.request(
            method, url, headers=headers, verify=self.ca_path, timeout=20, **arguments
        )

    def list_workers(self):
        return psutil.Process(self.api.process.pid).children()

    def wait_for_feed_listeners(self):
        statement = "SELECT pid FROM pg_stat_activity WHERE query LIKE 'LISTEN%'"
        wait_until(lambda: len(self.postgres.fetch_rows(statement)) == WORKER_COUNT, 60)


@contextmanager
def run_deployment():
    with ExitStack() as stack:
        directory = Path(stack.enter_context(TemporaryDirectory(prefix="baari-faults-")))
        certificates = Certificates(directory)
        postgres = stack.enter_context(Postgres(directory, certificates))
        redis = stack.enter_context(Redis(directory, certificates))
        command.upgrade(build_alembic_config(postgres.url), "head")
        log_path = directory / "api.log"
        api = stack.enter_context(
            run_gunicorn(
                stack.enter_context(log_path.open("a")),
                database_url=postgres.url,
                redis_url=redis.url,
                media_url=str(directory / "media"),
                is_https_required=True,
                web_concurrency=WORKER_COUNT,
            )
        )
        proxy = stack.enter_context(Nginx(directory, certificates, api.port))
        deployment = Deployment(postgres, redis, api, proxy, certificates.ca_path, log_path)
        deployment.wait_for_feed_listeners()
        yield deployment
