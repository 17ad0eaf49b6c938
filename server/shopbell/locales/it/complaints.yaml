late: >-
  è in ritardo, arrivat* in ritardo, ancora aspettando, non è arrivat*, mai arrivat*, non ho
  ricevuto
damaged: arrivat* rott*, è rotto, è rotta, danneggiat*
wrong_item: ordine sbagliato, prodotto sbagliato, articolo sbagliato
missing_item: mancava, mancavano, mancante, ordine incompleto
overcharged: addebitato due volte, doppio addebito
rudeness: scortes*, maleducat*, pessimo servizio
