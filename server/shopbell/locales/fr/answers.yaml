phrases:
  agreement: >-
    oui, ouais, ok, d'accord, parfait, exact*, confirm*, bien sûr, c'est bon, c'est ça, ça marche,
    très bien, allez-y, vas-y, volontiers, pas de problème
  refusal: non, pas, attend*
  courtesy: merci, s'il vous plaît, s'il te plaît, svp
