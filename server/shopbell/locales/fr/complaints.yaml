late: >-
  est en retard, arrivé* en retard, toujours pas reçu, pas reçu, jamais arrivé*, pas arrivé*,
  attends toujours
damaged: arrivé* cassé*, est cassé*, était cassé*, endommagé*, abîmé*
wrong_item: mauvais article, mauvaise commande, mauvais produit, erreur de commande
missing_item: il manque, il manquait, manquant*, commande incomplète
overcharged: débité* deux fois, facturé* deux fois, trop facturé
rudeness: impoli*, désagréable, mauvais service, mauvais accueil
