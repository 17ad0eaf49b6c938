conjunctions: und auch oder aber außerdem
stop_words: >-
  ab alle alles als am an auf aus bei bekommen bieten bietet bin bis bist bitte da dann darf das
  dass dein deine dem den denn der des dich die dies diese diesen dieser dir doch drei du ein eine
  einem einen einer eines enthält er es etwas euch euer eure für gar geht gern gerne gibt habe haben
  habt hast hat hätte heute hier ich ihm ihn ihnen ihr ihre im immer in ist jetzt kann kannst kein
  keine können könnt könnte machen macht mal man mehr mein meine meinem meinen mich mir mit
  mitbringen möchte möglich morgen muss nach nicht nichts noch nur ob ohne sagen schon sehr seid
  sein sich sie sind so soll über um uns unser unsere viel vom von vor wann war warum was welche
  welchen welcher wenn wer werden wie will wir wird wissen wo würde zu zum zur zwei
special_characters: äöüß
common_words: >-
  abend also andere arbeit bald besser bisschen bleiben brauche damit dort durch einfach einmal erst
  essen finde frau freund früh ganz geben gehen geld gerade gestern gib glaube gleich groß gute
  hatte haus hause heißt jahr jahre jeden kaum keinen klein komm komme kommen kommt lange lass leben
  leid leider leute lieber mag mann meiner minuten monat müssen nacht name natürlich neu neue nie
  niemand nun oft schön schnell sehen sein seine seit selbst spät später stunde tag tage tun tut uhr
  unter viele vielleicht wäre weil weiß weiter wenig wieder wirklich woche wollen zeit zurück montag
  dienstag mittwoch donnerstag freitag samstag sonntag
attribute_words: größe farbe modell
intents:
  greeting: >-
    hallo, hi, hey, moin, servus, guten tag, guten morgen, guten abend, grüß gott, wie geht es,
    hilfe, eine frage
  introduction: ich heiße, mein name ist
  thanks: danke, dankeschön, vielen dank, danke schön, besten dank
  praise: lecker, köstlich, wunderschön, wunderbar, liebe es
  goodbye: >-
    tschüss, tschüs, auf wiedersehen, bis bald, bis morgen, bis dann, schönen tag, gute nacht
  acknowledgement: >-
    ok, okay, alles klar, gut, super, prima, perfekt, verstanden, in ordnung, nein, nein danke
  affirmation: ja, natürlich, genau
  negation: nicht, nie, kein
  condition: was wenn, was passiert wenn, falls
  question: wie viel uhr, was, wann, wo, welche*, wie, warum, kann ich, kann man, darf ich
  identity: >-
    bot, roboter, chatbot, ki, wer bist du, bist du ein mensch, sind sie ein mensch, bist du echt,
    spreche ich, schreibe ich
  person: >-
    mensch, menschen, echten menschen, person, mitarbeiter*, jemand*, chef*, inhaber*,
    kundenservice, rückruf
  talk: sprechen, reden, verbinden
  complaint: >-
    beschwer*, reklam*, enttäusch*, unverschämt*, schrecklich, furchtbar, betrug, frechheit,
    unzufrieden, nicht angekommen, nie angekommen, nicht erhalten, kaputt, beschädigt, defekt,
    falsch*, funktioniert nicht
  price: &price >-
    preis, preise, kostet, kosten, was kostet, was kosten, wie viel, wieviel, wie teuer, gebühr*
  stock: >-
    verfügbar, vorrätig, lieferbar, auf lager, habt ihr, haben sie, gibt es, gibt's, verkauf*,
    ausverkauft, übrig
  quantity: wie viele, anzahl
  buy: kaufen, bestellen, ich nehme, ich möchte, ich hätte, ich will, ich brauche
  details: details, beschreibung, infos, information*
  price_list: >-
    preisliste, speisekarte, menü, sortiment, produkte, leistungen, was habt ihr, was verkauft ihr,
    was bieten sie
  catalog: katalog
  file: datei, pdf, broschüre, dokument, foto, fotos, bilder, schick*, senden
topics:
  price: *price
  currency: euro, franken
  hours: >-
    öffnungszeit*, geöffnet, offen, öffne*, schließ*, geschlossen, wann habt ihr, wann macht ihr
  address: >-
    adresse, standort, anfahrt, wo seid ihr, wo sind sie, wo finde ich, wo befinde*, finden uns
  delivery: liefer*, geliefert, versand*, versend*, verschick*
  order_status: meine bestellung, mein paket, sendungs*
  pickup: abhol*, mitnehmen
  payment: zahl*, bezahl*, bar, bargeld, karte, kartenzahlung, kreditkarte*, überweisung, paypal
  deposit: anzahlung, aufpreis
  parking: parken, parkpl*, parkhaus, parkmöglich*
  phone: telefon*, kontakt
  booking: termin*, reserv*, buchen
  cancellation: storn*, absagen, verschieben
  warranty: garantie, gewährleistung
  pets: hund, hunde, katze*, haustier*
  children: kind, kinder*
  wifi: wlan, wifi, internet
  refund: >-
    erstatt*, rückerstatt*, rückgabe*, zurückgeben, zurückschicken, umtausch*, geld zurück, retour*
  discount: rabatt*, angebote, aktion, günstiger, nachlass
  allergy: allerg*, unverträglich*
  gluten: gluten*, weizen*, zöliakie
  nuts: nuss*, erdnuss*, walnuss*, haselnuss*
  dairy: laktose*, milch
  egg: ei, eier
  vegan: vegan*
  halal: halal
  health: schwanger*, diabet*, stillzeit, medikament*, nebenwirkung*
