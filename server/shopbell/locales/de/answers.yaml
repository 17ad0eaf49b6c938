phrases:
  agreement: >-
    ja, jawohl, ok, okay, genau, richtig, stimmt, passt, perfekt, gut, gern*, klar, einverstanden,
    bestätig*, in ordnung
  refusal: nein, nee, nicht, falsch, warte*
  courtesy: danke, bitte
