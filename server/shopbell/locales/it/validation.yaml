confirmation_claims: >-
  confermat*, è prenotat*, stato prenotato, stata prenotata, ho prenotato, abbiamo prenotato,
  confermo il tuo, confermo la tua, confermo il suo, pagamento ricevuto, pagamento approvato,
  ricevuto il tuo pagamento, ricevuto il pagamento, ordine effettuato, ordine registrato
qualifiers: non, sarà, saranno, verrà, viene, vengono, sia, essere
conditions: quando, appena riceviamo, non appena, una volta, dopo, se, solo, finché, prima
person_claims: sono una persona, sono umano, sono umana, non sono un bot, non sono un robot
staff: team, staff, colleg*, qualcuno, persona, operator*, titolare, responsabile
handoff_verbs: >-
  risponderà, contatterà, ricontatterà, aiuterà, scriverà, richiamerà, verificherà, confermerà,
  inoltr*, ti passo, le passo, passato, avvisato, avviso, in contatto, chiedo, chiederò, chiesto
uncertainty: >-
  non lo so, non sono sicur*, non ho questa informazione, non ho informazioni, non posso
  confermar*
discount_words: scont*, coupon, metà prezzo, gratis, gratuit*, in omaggio
currencies: euro, dollar*, franchi, centesim*
percent_words: per cento, percento
price_words: costa, costano, prezzo, prezzo è, prezzo è di, totale, totale è
quantities: due, tre, quattro, cinque, sei, sette, otto, nove, dieci, undici, dodici dozzina
discount_claims: >-
  faccio uno sconto, farti uno sconto, offrirti uno sconto, sconto speciale, usa il codice, metà
  prezzo, gratis, gratuit*, in omaggio
transactions: >-
  tuo ordine, suo ordine, tua prenotazione, sua prenotazione, tuo appuntamento, suo appuntamento,
  tuo pagamento, suo pagamento
completion_words: >-
  ricevuto, accettat*, approvat*, pagat*, prenotat*, fissat*, registrat*, effettuat*, completat*
large_numbers: >-
  quindici, venti, trenta, quaranta, cinquanta, sessanta, settanta, ottanta, novanta, cento, mille
