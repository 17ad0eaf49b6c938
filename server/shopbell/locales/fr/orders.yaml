delivery_fee_line: 'Livraison : {amount}'
total_line: 'Total : {amount}'
address_line: 'Adresse : {address}'
note_line: 'Remarque : {note}'

reserved: "Merci[, {name}]. Nous gardons la commande #{number} pendant 24 heures :\n{summary}"
forwarded: "Merci[, {name}]. J’ai transmis la commande #{number} à l’équipe, qui vous écrira pour le paiement :\n{summary}"
confirmed: "Merci[, {name}] ! Nous avons reçu votre paiement et la commande #{number} est confirmée :\n{summary}"
cancelled: 'Votre commande #{number} a été annulée[, {name}].'
expired: 'Votre commande #{number} a été annulée faute de paiement à temps[, {name}]. Si vous avez déjà payé, envoyez le justificatif ici.'

status_draft: 'La commande #{number} ({items}) est entre les mains de l’équipe, qui vous écrira pour le paiement.'
status_awaiting_payment: 'La commande #{number} ({items}) attend votre paiement de {total}. Merci d’envoyer le justificatif ici.'
status_in_review: 'Nous vérifions le justificatif de la commande #{number} ({items}) et revenons vers vous.'
status_paid: 'La commande #{number} ({items}) est payée et confirmée.'
status_fulfilled: 'La commande #{number} ({items}) est terminée.'
status_cancelled: 'La commande #{number} ({items}) a été annulée.'

product_unavailable: 'Désolé, l’un de ces produits n’est plus disponible.'
sold_out: 'Désolé, {product} est en rupture de stock pour le moment.'
insufficient_stock: 'Désolé, pour {product}, il ne nous en reste que {count}.'
mixed_currencies: 'Désolé, ces prix sont dans des devises différentes et ne peuvent pas figurer dans une même commande.'
delivery_unavailable: 'Désolé, cette commande est uniquement à retirer sur place.'
total_changed: 'Un prix vient de changer, merci de vérifier à nouveau votre commande.'
too_many_unpaid: 'Vous avez déjà {count} commandes impayées. Merci d’en régler ou d’en annuler une d’abord.'
orders_not_allowed: 'Désolé, nous ne pouvons pas prendre de commande dans cette conversation.'
not_cancellable: 'Je ne peux pas annuler cette commande moi-même, j’ai donc prévenu l’équipe.'
