conjunctions: e anche o ma oppure
stop_words: >-
  a abbiamo accettate ad adesso ai al all alla alle ancora avere avete c che chi ci come con
  contiene cosa così da dal dalla dei del dell della delle devo di dire domani dove due è era essere
  fa fare fate favore già gli ha hai hanno ho i il in io l la le lei lo loro lui me mi mia mie miei
  mio molto ne nel nella niente noi non nostra nostro oggi ogni per perché più po portare possibile
  posso potete potrei può puoi qual qualche qualcosa quale quali quando quella quello questa questo
  qui sapere sarà se sei senza si sia siamo siete so solo sono sta stato sto su sua sul suo te ti
  tra tre tu tua tuo tutti tutto un una uno va vedere vi voglio voi vorrei vostra vostri vostro vuoi
special_characters: àèéìòù
common_words: >-
  acqua agli allora altro amico andare andiamo anni anno avevo bella bello bisogno buon buona buono
  capisco casa cerco ciò credo dai davvero degli dello detto deve devi dispiace dopo donna ecco
  faccio fai fatto felice fino forse fuori gente giorno giorni grande ieri insieme lavoro lì male
  mattina meglio meno mese minuti molti nessuno nome notte nulla nuovo ore parla parlo penso però
  piace piacere piccolo poco poi possiamo posto presto prima proprio quel quelli questi sai scusa
  scusi sembra sempre sera settimana soldi sotto stai stasera stesso subito sulla tanto tardi tempo
  troppo uomo vado vai venire vero vicino vieni vita volta vuole lunedì martedì mercoledì giovedì
  venerdì sabato domenica
attribute_words: taglia colore modello
intents:
  greeting: >-
    ciao, salve, buongiorno, buonasera, buon pomeriggio, come va, come stai, aiuto, una domanda
  introduction: mi chiamo
  thanks: grazie, grazie mille, ringrazio
  praise: adoro, buonissim*, delizios*, bellissim*, complimenti
  goodbye: arrivederci, a presto, a domani, buona giornata, buona serata, buonanotte, è tutto
  acknowledgement: ok, va bene, bene, perfetto, capito, d'accordo, ottimo, no, no grazie
  affirmation: sì, certo
  negation: non, mai
  condition: e se, in caso di
  question: >-
    che ora, cosa, quando, dove, quale, quali, come, posso, si può, fate, quanto tempo, quanto ci
    vuole
  identity: bot, robot, chatbot, chi sei, sei umano, sei una persona, sto parlando, come ti chiami
  person: >-
    umano, persona, persona vera, operatore, operatrice, responsabile, titolare, qualcuno, servizio
    clienti, chiamatemi
  talk: parlare, passami
  complaint: >-
    reclam*, lament*, pessim*, orribile, terribile, inaccettabile, delus*, truffa, vergogn*, non è
    arrivat*, mai arrivat*, non ho ricevuto, rotto, rotta, danneggiat*, sbagliat*, in ritardo, non
    funziona
  price: &price >-
    prezzo, prezzi, quanto, costa, costano, costo, quanto viene, tariff*, qual è il prezzo
  stock: disponibil*, avete, c'è, ci sono, vendete, esaurit*, rimast*
  quantity: quanti, quante, quantità
  buy: comprare, acquistare, ordinare, vorrei, voglio, prendo
  details: dettagli, descrizione, info, informazioni
  price_list: >-
    listino, listino prezzi, lista dei prezzi, menu, prodotti, servizi, cosa vendete, cosa avete
  catalog: catalogo
  file: file, pdf, brochure, documento, foto, mandami, inviami, mandarmi, inviarmi, mi mandi
topics:
  price: *price
  currency: euro
  hours: orari, orario, apert*, aprite, apre, apriamo, chius*, chiud*
  address: indirizzo, dove siete, dove siamo, dove si trova, dove vi trov*, posizione, siamo in
  delivery: consegn*, spedi*, domicilio
  order_status: mio ordine, mio pacco, tracciamento
  pickup: ritir*, asporto
  payment: pagament*, pagare, contanti, carta, carte, bancomat, bonifico
  deposit: acconto, caparra, supplemento
  parking: parchegg*
  phone: telefono, contatt*
  booking: appuntament*, prenot*
  cancellation: annull*, disd*, cancell*
  warranty: garanzia
  pets: cane, cani, gatto, gatti, animali
  children: bambin*
  wifi: wifi, internet
  refund: rimbors*, reso, resi, restitu*, cambio
  discount: scont*, promozion*, offert*, saldi
  allergy: allerg*, intolleran*
  gluten: glutine, frumento, celiac*
  nuts: noci, nocciol*, arachid*, frutta secca, frutta a guscio
  dairy: lattosio, latte, latticini
  egg: uovo, uova
  vegan: vegan*
  halal: halal
  health: incinta, gravidanza, diabet*, allatt*, farmac*, effetti collaterali
