late: kam zu spät, verspätet, warte immer noch, nicht angekommen, nie angekommen, nicht erhalten
damaged: kaputt, beschädigt, zerbrochen, zerdrückt
wrong_item: falsche* artikel, falsche* bestellung, falsche* produkt, falsch geliefert
missing_item: es fehlt, fehlte, fehlten, unvollständig
overcharged: doppelt abgebucht, doppelt berechnet, zu viel berechnet
rudeness: unfreundlich*, unhöflich*, schlechter service
