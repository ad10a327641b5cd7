from collections.abc import Hashable, Iterable, Mapping
from typing import TypeVar

KeyT = TypeVar("KeyT", bound=Hashable)


def find_cycle_members(
    supervisors: Mapping[KeyT, KeyT | None], starts: Iterable[KeyT]
) -> set[KeyT]:
    """Return the employees in the reporting cycles that are reachable from `starts`."""
    visited: set[KeyT] = set()
    members: set[KeyT] = set()
    for start in starts:
        chain: list[KeyT] = []
        current: KeyT | None = start
        while current is not None and current not in visited:
            visited.add(current)
            chain.append(current)
            current = supervisors.get(current)
        if current is not None and current in chain:
            members.update(chain[chain.index(current) :])
    return members
