import subprocess
from pathlib import Path

from kvinta.shared_import.schemas import ImportBatch

ROOT_DIRECTORY = Path(__file__).parents[2]


def read_chart_directory(directory: Path) -> ImportBatch:
    """Run the script of `npm run import:shared`. `--json` saves starting a second Python."""
    command = ["node", "--import", "tsx", "scripts/sharedImport/main.ts", str(directory), "--json"]
    result = subprocess.run(command, cwd=ROOT_DIRECTORY, capture_output=True, check=False)
    if result.returncode != 0:
        raise RuntimeError(f"cannot read directory={directory}: {result.stderr.decode()}")
    return ImportBatch.model_validate_json(result.stdout)
