from pathlib import Path
from uuid import uuid4

from baari.core.clock import get_now


class FileMailer:
    """Writes each email to a text file whose name sorts by time."""

    def __init__(self, mail_directory: Path) -> None:
        self.mail_directory = mail_directory

    def send_email(self, recipient: str, subject: str, body: str) -> None:
        self.mail_directory.mkdir(parents=True, exist_ok=True)
        name = f"{get_now():%Y%m%dT%H%M%S%f}-{uuid4().hex[:8]}.txt"
        # The rename keeps a reader of the directory from seeing a partial file.
        partial_path = self.mail_directory.parent / f"{name}.partial"
        partial_path.write_text(f"To: {recipient}\nSubject: {subject}\n\n{body}\n", "utf-8")
        partial_path.rename(self.mail_directory / name)
