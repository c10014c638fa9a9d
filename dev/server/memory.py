"""Reports the server's memory use to the benchmarks."""

import resource
import sys

from fastapi import APIRouter

MAXRSS_UNIT_BYTES = 1 if sys.platform == "darwin" else 1024

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.get("/peak-memory-bytes")
def get_peak_memory_bytes() -> int:
    return resource.getrusage(resource.RUSAGE_SELF).ru_maxrss * MAXRSS_UNIT_BYTES
