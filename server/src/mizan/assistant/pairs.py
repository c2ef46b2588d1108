"""Finds two terms that occur near each other, in either order."""

from collections import defaultdict
from collections.abc import Iterable, Set

from mizan.assistant.data_files import Term
from mizan.assistant.lexicon import Lexicon, Match

TermList = frozenset[Term]


def create_list_lexicon(term_lists: Iterable[TermList]) -> Lexicon[TermList]:
    """A label is the term list that contains the matched term."""
    return Lexicon((terms, terms) for terms in term_lists)


def group_indexes(matches: Iterable[Match[TermList]]) -> defaultdict[TermList, set[int]]:
    indexes_by_list = defaultdict(set)
    for match in matches:
        for terms in match.labels:
            indexes_by_list[terms].add(match.start)
    return indexes_by_list


def find_index_pairs(first: Set[int], second: Set[int], max_distance: int) -> list[tuple[int, int]]:
    """Pair each index of `first` with the nearest index of `second` within `max_distance`."""
    if not first or not second:
        return []
    offsets = sorted(range(-max_distance, max_distance + 1), key=abs)
    pairs = []
    for index in first:
        for offset in offsets:
            if index + offset in second:
                pairs.append((index, index + offset))
                break
    return pairs
