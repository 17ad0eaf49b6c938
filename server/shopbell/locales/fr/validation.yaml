confirmation_claims: >-
  confirmé*, est validée, a été validée, c'est réservé, a été réservé*, j'ai réservé, avons
  réservé, commande est enregistrée, je confirme votre, nous confirmons votre, paiement reçu,
  paiement accepté, reçu votre paiement, rendez-vous est pris, rendez-vous est fixé
qualifiers: pas, non, jamais, sera, seront, soit, être, commandes sont
conditions: une fois, dès, après, qu'après, quand, lorsque, si, seulement, avant, à réception
person_claims: >-
  je suis une vraie personne, je suis humain*, je suis un humain, je ne suis pas un robot
staff: >-
  équipe, collègue*, quelqu'un, personne, humain, conseill*, responsable, propriétaire, agent
handoff_verbs: >-
  répondra, va vous répondre, contactera, recontactera, va vous contacter, reviendra, aidera, va
  vous aider, rappellera, vérifiera, confirmera, transmets, transmis, transmettre, transfère,
  prévenu, préviens, en relation, vais demander, vais vérifier
uncertainty: je ne sais pas, je ne suis pas sûr*, pas cette information, je ne peux pas confirmer
discount_words: >-
  réduction*, une remise, de remise, rabais, code promo, moitié prix, gratuit*, offerte
currencies: euro, euros, dollar*, franc, francs, dirham*, centime*
percent_words: pour cent
price_words: coûte, coûtent, prix, prix est de, prix de, total, total est de
quantities: deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze, douze douzaine
discount_claims: >-
  offre une réduction, offrir une réduction, faire une remise, remise spéciale, utilisez le code,
  moitié prix, gratuit*, livraison offerte
transactions: >-
  votre commande, ta commande, votre réservation, ta réservation, votre rendez-vous, ton
  rendez-vous, votre paiement, ton paiement
completion_words: >-
  été reçu*, bien reçu*, accepté, acceptée, validé, validée, enregistré, enregistrée, réservé,
  réservée, payée, fixé
large_numbers: quinze, vingt, vingts, trente, quarante, cinquante, soixante, mille
