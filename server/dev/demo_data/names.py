from itertools import product
from random import Random

FIRST_NAMES = (
    "Olivia Noah Sofia Liam Chloe Mateo Aisha Ethan Yuki Grace Omar Nina Felix Zara Leo Imani Jack "
    "Mei Andre Ruth Kofi Isla Diego Nadia Ben Carmen Arjun Freya"
)
LAST_NAMES = (
    "Bennett Costa Nguyen Walsh Haddad Kowalski Reyes Fischer Adeyemi Park Rossi Dubois Shah Cohen "
    "Murphy Silva Tanaka Novak Mensah Ortiz Clarke Petrov"
)


def generate_names(random: Random) -> list[str]:
    names = [" ".join(parts) for parts in product(FIRST_NAMES.split(), LAST_NAMES.split())]
    random.shuffle(names)
    return names
