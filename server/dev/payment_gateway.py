"""A payment gateway that moves no money.

The payer's address selects the outcome of their first charge: `name+decline@example.com` is
declined, and `name+timeout@example.com` is charged but gets no answer. Every other charge succeeds.
"""

from dustline.payments.gateway import Charge, ChargeDeclinedError


class FakePaymentGateway:
    def __init__(self) -> None:
        self.charges_by_key: dict[str, Charge] = {}
        self._declined_keys: set[str] = set()
        self._payer_emails: set[str] = set()

    async def create_charge(self, charge: Charge) -> str:
        key, email = charge.idempotency_key, charge.payer_email
        is_first_charge = email not in self._payer_emails
        self._payer_emails.add(email)
        if key in self._declined_keys or (is_first_charge and "+decline@" in email):
            self._declined_keys.add(key)
            raise ChargeDeclinedError
        self.charges_by_key.setdefault(key, charge)
        if is_first_charge and "+timeout@" in email:
            raise TimeoutError
        return _format_reference(key)

    async def find_charge(self, idempotency_key: str) -> str | None:
        is_charged = idempotency_key in self.charges_by_key
        return _format_reference(idempotency_key) if is_charged else None


def _format_reference(idempotency_key: str) -> str:
    return f"TEST-{idempotency_key[:8].upper()}"
