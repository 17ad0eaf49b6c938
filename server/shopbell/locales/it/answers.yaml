phrases:
  agreement: >-
    sì, ok, certo, va bene, perfetto, esatto, giusto, d'accordo, conferm*, procedi, proceda
  refusal: no, non, sbagliato, aspett*
  courtesy: grazie, per favore
