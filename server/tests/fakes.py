from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from dustline.features import JOBS

START_TIME = datetime(2027, 3, 10, 12, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


@dataclass
class SentMail:
    to: str
    subject: str
    text: str


class RecordingMailer:
    def __init__(self):
        self.sent = []

    async def send_mail(self, *, to, subject, text):
        self.sent.append(SentMail(to, subject, text))


class RecordingJobQueue:
    def __init__(self):
        self.pending = []

    async def send_job(self, name, arguments):
        self.pending.append((name, arguments))

    async def run_pending_jobs(self, context):
        jobs_by_name = {job.name: job for job in JOBS}
        while self.pending:
            name, arguments = self.pending.pop(0)
            await jobs_by_name[name].run(context, *arguments)
