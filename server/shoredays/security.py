"""Signed tokens, keyed hashes and password hashes."""

import hmac
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from passlib.context import CryptContext

from shoredays.errors import RequestError
from shoredays.schemas.errors import ErrorCode

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ACCESS_AUDIENCE = "access"
REFRESH_AUDIENCE = "refresh"


@dataclass(frozen=True)
class SessionClaims:
    """The identity in a validly signed token. Its session may have been revoked since."""

    user_id: UUID
    session_id: UUID


@dataclass(frozen=True)
class RefreshClaims(SessionClaims):
    generation: int


class Signer:
    def __init__(self, secret: str) -> None:
        self._jwt_key = jwt.Key.load(secret, "HS256")
        self._hash_key = hmac.digest(secret.encode(), b"keyed-hash", "sha256")

    def compute_hash(self, *parts: str) -> bytes:
        return hmac.digest(self._hash_key, "\0".join(parts).encode(), "sha256")

    def encode_access_token(self, claims: SessionClaims) -> str:
        now = datetime.now(UTC)
        return self._encode_token(
            claims, aud=ACCESS_AUDIENCE, iat=now, exp=now + ACCESS_TOKEN_LIFETIME
        )

    def encode_refresh_token(self, claims: RefreshClaims) -> str:
        """Equal `claims` give an equal token. Its expiry is in the session's row."""
        return self._encode_token(claims, aud=REFRESH_AUDIENCE, gen=claims.generation)

    def decode_access_token(self, token: str) -> SessionClaims:
        try:
            # `iat` is not checked, because the issuing worker's clock may be ahead of this one.
            payload = jwt.decode(
                token, self._jwt_key, audience=ACCESS_AUDIENCE, options={"verify_iat": False}
            )
        except jwt.InvalidTokenError:
            raise RequestError(
                ErrorCode.INVALID_TOKEN, "The access token is invalid or expired"
            ) from None
        return SessionClaims(UUID(payload["sub"]), UUID(payload["sid"]))

    def decode_refresh_token(self, token: str) -> RefreshClaims:
        try:
            payload = jwt.decode(token, self._jwt_key, audience=REFRESH_AUDIENCE)
        except jwt.InvalidTokenError:
            raise RequestError(ErrorCode.SESSION_EXPIRED, "refreshToken is invalid") from None
        return RefreshClaims(UUID(payload["sub"]), UUID(payload["sid"]), payload["gen"])

    def _encode_token(self, claims: SessionClaims, **extra_claims: object) -> str:
        payload = {"sub": str(claims.user_id), "sid": str(claims.session_id), **extra_claims}
        return jwt.encode(payload, self._jwt_key)


def create_password_hasher(rounds: int) -> CryptContext:
    """Use `bcrypt_sha256`, because plain bcrypt cannot take more than 72 bytes."""
    hasher = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)
    # The first dummy verification also computes the dummy hash, which would double its time.
    hasher.dummy_verify()
    return hasher
