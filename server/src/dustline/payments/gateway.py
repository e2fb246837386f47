"""The interface to a payment processor, which an operator implements and passes to `create_app`."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Protocol


@dataclass(frozen=True)
class Charge:
    idempotency_key: str
    amount: Decimal
    currency: str
    payer_email: str


class ChargeDeclinedError(Exception):
    """The processor refused the charge, and took no money."""


class PaymentGateway(Protocol):
    """Both methods raise `OSError`, such as `TimeoutError`, when the outcome is unknown."""

    async def create_charge(self, charge: Charge) -> str:
        """Return the processor's reference, or raise `ChargeDeclinedError`.

        A repeated `idempotency_key` must return the first outcome and take no more money.
        """

    async def find_charge(self, idempotency_key: str) -> str | None:
        """Return the reference of the successful charge that has this key, if there is one."""
