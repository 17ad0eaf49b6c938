confirmation_claims: >-
  bestätigt, ist gebucht, wurde gebucht, für sie gebucht, für dich gebucht, ist reserviert, wurde
  reserviert, für sie reserviert, für dich reserviert, ich bestätige ihre*, ich bestätige deine*,
  zahlung erhalten, zahlung ist eingegangen, bestellung aufgenommen, bestellung wurde aufgegeben,
  termin steht
qualifiers: nicht, nie, wird, werden, kein*
conditions: sobald, nachdem, nach, wenn, falls, erst, bevor
person_claims: >-
  ich bin ein mensch, ich bin ein echter mensch, ich bin kein bot, ich bin kein roboter
staff: team*, kolleg*, jemand*, person, mensch*, mitarbeit*, inhaber*
handoff_verbs: >-
  meldet sich, melden, antwortet, antworten, kontaktieren, hilft ihnen, hilft dir, weiterhelfen,
  wird ihnen, wird dir, wird sich, kümmert sich, weitergeleitet, weiterleiten, weitergegeben,
  leite, verbinde*, informiert, frage nach, nachfragen
uncertainty: >-
  weiß ich nicht, weiß ich leider nicht, ich weiß nicht, bin mir nicht sicher, keine information*,
  nicht bestätigen
discount_words: >-
  rabatt*, nachlass, gutscheincode*, halben preis, kostenlos*, gratis, umsonst, versandkostenfrei
currencies: euro, dollar, franken, cent
percent_words: prozent
price_words: kostet, kosten, preis, preis beträgt, preis ist, summe
quantities: zwei, drei, vier, fünf, sechs, sieben, acht, neun, zehn, elf, zwölf dutzend
discount_claims: >-
  ihnen einen rabatt, dir einen rabatt, sonderrabatt, mit dem code, halben preis, kostenlos*,
  gratis, versandkostenfrei
transactions: >-
  ihre bestellung, deine bestellung, ihr termin, dein termin, ihre reservierung, deine
  reservierung, ihre zahlung, deine zahlung
completion_words: >-
  eingegangen, angenommen, aufgenommen, gebucht, reserviert, eingetragen, bezahlt, abgeschlossen,
  erfolgreich
large_numbers: >-
  fünfzehn, zwanzig, dreißig, vierzig, fünfzig, sechzig, siebzig, achtzig, neunzig, hundert,
  tausend
