import subprocess
from pathlib import Path
from zipfile import ZipFile

import pytest

SERVER_DIRECTORY = Path(__file__).parents[1]


@pytest.fixture(scope="module")
def packaged_files(tmp_path_factory):
    """The content of each file in the built wheel, by path."""
    output_directory = tmp_path_factory.mktemp("wheel")
    command = ["poetry", "build", "--quiet", "--format=wheel", f"--output={output_directory}"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    (wheel_path,) = output_directory.glob("*.whl")
    with ZipFile(wheel_path) as wheel:
        return {name: wheel.read(name) for name in wheel.namelist()}


def test_the_wheel_holds_no_package_but_the_server(packaged_files):
    top_level_names = {path.split("/")[0] for path in packaged_files}

    assert {name for name in top_level_names if not name.endswith(".dist-info")} == {"dustline"}


@pytest.mark.parametrize(
    "text", [b"@example.com", b"from dev", b"import dev", b"from tests", b"class Fake"]
)
def test_the_wheel_holds_no_test_login_or_stand_in(packaged_files, text):
    assert [path for path, content in packaged_files.items() if text in content] == []
