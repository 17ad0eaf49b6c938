"""Grouping of many products into the few lines of a list."""

from collections.abc import Callable, Hashable, Sequence
from itertools import takewhile

from shopbell.bot.retrieval.products import ProductInfo

ProductGroup = list[ProductInfo]


def group_products(
    products: Sequence[ProductInfo], build_key: Callable[[ProductInfo], Hashable]
) -> list[ProductGroup]:
    groups: dict[Hashable, ProductGroup] = {}
    for product in products:
        groups.setdefault(build_key(product), []).append(product)
    return list(groups.values())


def get_base_name(product: ProductInfo) -> str:
    """Return the name without its last word, which is usually a color or size."""
    return product.name.rpartition(" ")[0]


def group_variants(products: Sequence[ProductInfo]) -> list[ProductGroup]:
    """Group the products that have one price and whose names differ only in the last word."""
    return group_products(
        products, lambda item: (get_base_name(item) or item.id, item.price, item.currency)
    )


def join_variant_names(variants: ProductGroup) -> str:
    return " / ".join([variants[0].name, *(item.name.rpartition(" ")[2] for item in variants[1:])])


def find_common_name(products: Sequence[ProductInfo]) -> str:
    """Return the words with which every name begins."""
    names = [product.name for product in products]
    # What the first and the last name in sort order begin with, all names begin with.
    columns = zip(min(names).split(), max(names).split(), strict=False)
    return " ".join(words[0] for words in takewhile(lambda words: len(set(words)) == 1, columns))


def group_families(products: Sequence[ProductInfo]) -> list[ProductGroup]:
    """Group `products` by the first word in which their names differ, largest group first."""
    word_count = len(find_common_name(products).split()) + 1
    families = group_products(products, lambda item: tuple(item.name.split()[:word_count]))
    return sorted(families, key=len, reverse=True)
