from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from starlette.requests import HTTPConnection

from kvinta.rate_limits.limiter import RateLimiter

IPV6_SUBSCRIBER_PREFIX_BITS = 64


def normalize_client_ip(host: str) -> str:
    """Reduce an IPv6 address to its network, in which a client can choose any address."""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_BITS), strict=False)
    return str(address.ipv4_mapped or network)


async def get_client_ip(connection: HTTPConnection) -> str:
    """Behind a reverse proxy, Uvicorn's FORWARDED_ALLOW_IPS must name that proxy."""
    return normalize_client_ip(connection.client.host) if connection.client else ""


async def get_rate_limiter(request: Request) -> RateLimiter:
    limiter: RateLimiter = request.app.state.rate_limiter
    return limiter


ClientIp = Annotated[str, Depends(get_client_ip)]
RateLimiterDependency = Annotated[RateLimiter, Depends(get_rate_limiter)]
