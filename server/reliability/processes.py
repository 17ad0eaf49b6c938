import os
import signal
import subprocess
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

from benchmarks.stack import wait_until

START_TIMEOUT_SECONDS = 240


@dataclass
class ManagedProcess:
    """A child process in its own process group, so that a signal also reaches its children."""

    name: str
    arguments: list[str]
    environment: dict[str, str]
    log_directory: Path
    is_ready: Callable[[], object]
    process: subprocess.Popen = field(init=False)

    def __enter__(self) -> Self:
        self.start_process()
        return self

    def __exit__(self, *exception_details: object) -> None:
        self.kill_process()

    @property
    def log_path(self) -> Path:
        return self.log_directory / f"{self.name}.log"

    def start_process(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.arguments,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def kill_process(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def wait_until_ready(self) -> None:
        wait_until(
            lambda: self.process.poll() is not None or self.is_ready(), START_TIMEOUT_SECONDS
        )
        self.raise_if_exited()

    def raise_if_exited(self) -> None:
        if (exit_code := self.process.poll()) is not None:
            raise RuntimeError(f"{self.name} exited with code {exit_code}; see {self.log_path}")
