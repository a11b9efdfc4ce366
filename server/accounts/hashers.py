from threading import Lock

from django.contrib.auth.hashers import Argon2PasswordHasher

# Each hash allocates memory_cost, so a burst of concurrent sign-ins could exhaust the memory.
hashing_lock = Lock()


class BoundedArgon2PasswordHasher(Argon2PasswordHasher):
    """Argon2id with the memory of OWASP's largest profile, four times its passes, and a lock."""

    memory_cost = 46 * 1024  # KiB
    time_cost = 4
    parallelism = 4

    def encode(self, password: str, salt: str) -> str:
        with hashing_lock:
            return super().encode(password, salt)

    def verify(self, password: str, encoded: str) -> bool:
        with hashing_lock:
            return super().verify(password, encoded)
