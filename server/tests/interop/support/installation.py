"""Follows docs/deployment.md, with its paths and addresses replaced by a test's own."""

import os
import re
import subprocess
from pathlib import Path

from tests.interop.support.phone import Phone
from tests.interop.support.processes import Service, get_base_environment
from tests.interop.support.services import find_postgresql_directory
from tests.support.network import LOOPBACK_ADDRESS, find_free_port

CHECKOUT_DIRECTORY = Path(__file__).parents[4]

# One process in the foreground, which writes only below its prefix directory.
NGINX_CONFIG = """
daemon off; master_process off; pid nginx.pid;
events {}
http {
    access_log access.log;
    client_body_temp_path body; proxy_temp_path proxy;
    fastcgi_temp_path fastcgi; scgi_temp_path scgi; uwsgi_temp_path uwsgi;
    include site.conf;
}
"""


class Installation:
    def __init__(self, directory: Path, database_url: str, redis_url: str) -> None:
        self.directory = directory
        self.database_url = database_url
        self.gunicorn_port, self.tls_port = find_free_port(), find_free_port()
        self.certificate_path = directory / "tls" / "certificate.pem"
        self.replacements = {
            "/opt/shiftline": str(directory),
            "postgresql://shiftline:PASSWORD@localhost/shiftline": database_url,
            "redis://localhost:6379/0": redis_url,
            "127.0.0.1:8000": f"{LOOPBACK_ADDRESS}:{self.gunicorn_port}",
            "listen 443": f"listen {LOOPBACK_ADDRESS}:{self.tls_port}",
        }
        # The checkout's virtual environment must not supply a command that the wheel's lacks.
        search_path = [
            path
            for path in os.get_exec_path()
            if not Path(path).is_relative_to(CHECKOUT_DIRECTORY / "server")
        ]
        self.environment = get_base_environment() | {
            "PATH": os.pathsep.join([str(find_postgresql_directory()), *search_path, "/usr/sbin"])
        }

    def read_blocks(self, heading: str) -> list[str]:
        page = (CHECKOUT_DIRECTORY / "docs" / "deployment.md").read_text()
        for documented_value, value in self.replacements.items():
            assert documented_value in page
            page = page.replace(documented_value, value)
        section = page.split(f"\n## {heading}\n")[1].split("\n## ")[0]
        return re.findall(r"```\w+\n(.*?)```", section, re.DOTALL)

    def build_command(self, script: str) -> list[str]:
        return ["bash", "-ec", f". {self.directory}/environment\n{script}"]

    def install_wheel(self) -> None:
        for heading in ("Install", "Settings"):
            [script] = self.read_blocks(heading)
            # uv needs the developer's environment to find its cache and package index.
            subprocess.run(["bash", "-ec", script], cwd=CHECKOUT_DIRECTORY, check=True)

    def run_script(self, script: str) -> str:
        return subprocess.check_output(
            self.build_command(script), cwd=self.directory, env=self.environment, text=True
        )

    def run_section(self, heading: str) -> str:
        [script] = self.read_blocks(heading)
        return self.run_script(script)

    def create_service(self, name: str, script: str, port: int | None = None) -> Service:
        log_path = self.directory / f"{name}.log"
        return Service(self.build_command(script), log_path, port, self.environment)

    def create_gunicorn(self) -> Service:
        return self.create_service("gunicorn", self.read_blocks("Run")[0], self.gunicorn_port)

    def create_celery(self) -> Service:
        return self.create_service("celery", self.read_blocks("Run")[1])

    def create_nginx(self) -> Service:
        self.run_script(
            "mkdir tls; openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=shiftline"
            f" -addext subjectAltName=IP:{LOOPBACK_ADDRESS}"
            f" -keyout tls/key.pem -out {self.certificate_path}"
        )
        [site_config] = self.read_blocks("TLS and WebSocket proxy")
        (self.directory / "site.conf").write_text(site_config)
        (self.directory / "nginx.conf").write_text(NGINX_CONFIG)
        script = f"nginx -p {self.directory} -c nginx.conf -e stderr"
        return self.create_service("nginx", script, self.tls_port)

    def create_phone(self) -> Phone:
        url = f"https://{LOOPBACK_ADDRESS}:{self.tls_port}"
        return Phone(url, certificate_path=self.certificate_path)
