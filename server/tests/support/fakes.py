"""In-memory implementations of the services that create_app receives."""

from clearstart.mail import MailDeliveryError, MailRejectedError
from clearstart.photo_store import PhotoStoreUnavailableError


class FakeMailer:
    def __init__(self):
        self.sent_mails = []
        self.rejected_recipients = set()
        self.is_available = True

    async def send_mail(self, mail):
        if not self.is_available:
            raise MailDeliveryError("Connection refused")
        if self.rejected_recipients.issuperset(mail.recipients):
            raise MailRejectedError("550 No such user")
        self.sent_mails.append(mail)


class FakePhotoStore:
    def __init__(self):
        self.photos = {}
        self.is_available = True

    async def write_photo(self, key, content):
        await self.check_health()
        self.photos[key] = content

    async def read_photo(self, key):
        await self.check_health()
        return self.photos[key]

    async def check_health(self):
        if not self.is_available:
            raise PhotoStoreUnavailableError


class FakeTaskQueue:
    def __init__(self):
        self.tasks = []

    def enqueue_task(self, task_name, record_id):
        self.tasks.append((task_name, record_id))
