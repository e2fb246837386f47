"""Child processes of the development server, tests and benchmarks."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress
from pathlib import Path

import psutil

SERVER_DIRECTORY = Path(__file__).parents[1]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def kill_process_tree(process: psutil.Popen) -> None:
    with suppress(psutil.NoSuchProcess):
        for member in [process, *process.children(recursive=True)]:
            with suppress(psutil.NoSuchProcess):
                member.kill()
    process.wait()


@contextmanager
def run_module(
    *arguments: str, environment: Mapping[str, str] | None = None
) -> Iterator[psutil.Popen]:
    """Run `python -m` with `arguments`, and kill it and its children on exit."""
    process = psutil.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **(environment or {})},
        stdin=subprocess.DEVNULL,
    )
    try:
        yield process
    finally:
        kill_process_tree(process)
