"""The program of the child process that imports one GPX file.

It is not started through `multiprocessing`, whose children first import the parent's main module
and with it the whole server.
"""

import pickle
import sys

from dustline.routes.gpx import GpxError
from dustline.routes.importer import GpxImport, import_gpx


def main() -> None:
    """Read a pickled `(path, track_index)` from stdin; write a `GpxImport` or a `GpxError`."""
    path, track_index = pickle.load(sys.stdin.buffer)
    result: GpxImport | GpxError
    try:
        result = import_gpx(path.read_bytes(), track_index)
    except GpxError as error:
        result = error
    pickle.dump(result, sys.stdout.buffer)


if __name__ == "__main__":
    main()
