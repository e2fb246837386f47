from typing import Annotated

from fastapi import Depends, Request

from dustline.payments.gateway import PaymentGateway


async def get_gateway(request: Request) -> PaymentGateway | None:
    gateway: PaymentGateway | None = request.app.state.payment_gateway
    return gateway


Gateway = Annotated[PaymentGateway | None, Depends(get_gateway)]
