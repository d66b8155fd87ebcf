"""The objects that one worker process shares between requests."""

from anyio import CapacityLimiter, Semaphore
from sqlalchemy.orm import sessionmaker

from shoredays.accounts.deletion_log import DeletionLog
from shoredays.database import create_database_engine
from shoredays.mail.senders import MailSender
from shoredays.security import Signer, create_password_hasher
from shoredays.settings import Settings
from shoredays.sync.live import LiveHub

MAIL_CONCURRENCY = 8


class AppContext:
    def __init__(self, settings: Settings, mail_sender: MailSender) -> None:
        self.settings = settings
        self.mail_sender = mail_sender
        self.engine = create_database_engine(settings.database_url, settings.database_pool_size)
        self.orm = sessionmaker(self.engine, expire_on_commit=False)
        self.signer = Signer(settings.jwt_secret.get_secret_value())
        self.password_hasher = create_password_hasher(settings.bcrypt_rounds)
        self.deletion_log = DeletionLog(settings.deletion_log_directory)
        self.live_hub = LiveHub(self.engine.url)
        # Slow work has its own limits, so that it cannot take the threads that serve sync.
        self.password_semaphore = Semaphore(settings.password_hash_concurrency)
        self.mail_limiter = CapacityLimiter(MAIL_CONCURRENCY)
