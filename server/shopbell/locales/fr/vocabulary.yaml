conjunctions: et aussi mais
stop_words: >-
  a à acceptez ai aimerais alors as au aujourd aux avec avez avoir avons bien c ça ce cela celle
  celui ces cet cette chez comme comment contient d dans de déjà demain des deux dire dois donc du
  elle elles en encore es est était êtes être faire fait faites faut hui ici il ils j je l la là le
  les leur lui m ma me mes moi mon n ne nos notre nous on ont ou par pas peut peux plaît plus
  possible pour pourquoi pourriez pouvez proposez puis qu quand que quel quelle quelles quels qui
  quoi rien s sa sais sans savoir se ses si sommes son sont stp suis sur svp t ta te toi ton
  toujours tous tout très trois trop tu un une va vais veut veux voir vos votre voudrais vous y
special_characters: àâæçéèêëîïôœùû
common_words: >-
  aime aller allez ami an ans appelle après assez aucun autre avais avait avant beau beaucoup besoin
  bientôt bon bonne cherche chose combien comprends crois depuis devez dit doit eau entre été eu
  fais femme fois gens grand heure heures hier homme jour jours juste maintenant maison mal matin
  même mieux moins mois monde nom nouveau nuit parce parle pardon pendant pense petit peu place
  pourrais prendre près sait semaine sera seul seulement soir sous souhaite tard temps tes tôt toute
  trouver vas venir vers veuillez vie viens voici voilà voulez vrai vraiment lundi mardi mercredi
  jeudi vendredi samedi dimanche
attribute_words: taille couleur modèle
intents:
  greeting: bonjour, bonsoir, salut, coucou, bjr, ça va, comment allez-vous, aide, une question
  introduction: je m'appelle
  thanks: merci, merci beaucoup, remercie
  praise: adore, adoré, délicieu*, magnifique*, un régal, bravo
  goodbye: au revoir, à bientôt, à demain, bonne journée, bonne soirée, bonne nuit, c'est tout
  acknowledgement: >-
    ok, d'accord, parfait, super, entendu, compris, très bien, ça marche, non, non merci
  affirmation: oui, bien sûr, volontiers
  negation: pas, jamais
  condition: et si, en cas de
  question: >-
    quelle heure, quand, quel, quelle, quels, quelles, comment, pourquoi, est-ce que, puis-je,
    peut-on, faites-vous, combien de temps
  identity: >-
    bot, robot, chatbot, ia, qui êtes-vous, êtes-vous humain, êtes un humain, es un humain, êtes une
    vraie personne, je parle à
  person: >-
    humain, personne, vraie personne, conseiller, conseillère, responsable, gérant*, quelqu'un,
    service client, appelez-moi
  talk: parler, discuter, joindre
  complaint: >-
    plainte, réclamation, inadmissible, inacceptable, horrible, déçu*, arnaque, honteux, mécontent*,
    pas reçu, jamais reçu, pas arrivé*, jamais arrivé*, cassé, cassée, abîmé*, endommagé*, en
    retard, ne fonctionne pas, ne marche pas, erreur
  price: &price prix, combien, coûte, coûtent, coût, tarif, tarifs, frais de, quel est le prix
  stock: disponible*, dispo, stock, avez-vous, vous avez, reste, vendez, épuisé*, y a-t-il
  quantity: combien de, combien en, quantité
  buy: >-
    acheter, commander, passer commande, je voudrais, je veux, je prends, je vais prendre,
    j'aimerais
  details: détails, description, infos, information*, renseignement*
  price_list: >-
    liste des prix, liste de prix, vos tarifs, vos prix, menu, votre carte, produits, services,
    prestations, que vendez-vous, que proposez-vous
  catalog: catalogue
  file: fichier, pdf, brochure, document, photo, photos, envoyez-moi, m'envoyer
topics:
  price: *price
  currency: euro, euros, francs, dirhams
  hours: horaire*, ouvert*, ouvre*, ouvrons, ferme, fermez, fermés, fermons, fermeture
  address: adresse, situé*, où êtes-vous, vous êtes où, où se trouve, vous trouver, nous trouver
  delivery: livraison*, livrez, livrer, livrons, expédi*, envoi, frais de port
  order_status: ma commande, mon colis, suivi
  pickup: retrait, retirer, récupérer, emporter
  payment: paiement*, payer, régler, espèces, carte, cartes, cb, chèque*, virement
  deposit: acompte, arrhes, supplément
  parking: parking, garer, stationn*
  phone: téléphone, contact
  booking: rendez-vous, rdv, réserv*
  cancellation: annul*, reporter
  warranty: garantie*
  pets: chien*, chat, chats, animal, animaux
  children: enfant*
  wifi: wifi, internet
  voucher: carte cadeau, cartes cadeaux, bon cadeau
  refund: rembours*, retour*, échang*
  discount: réduction*, remise*, promo*, soldes, moins cher
  allergy: allerg*, intoléran*
  gluten: gluten, blé, cœliaque*
  nuts: noix, noisette*, arachide*, cacahu*, fruits à coque
  dairy: lactose, lait, laitiers
  egg: œuf*, oeuf*
  vegan: végan*, végétalien*
  halal: halal
  health: enceinte, grossesse, diabét*, allait*, médicament*, effets secondaires
