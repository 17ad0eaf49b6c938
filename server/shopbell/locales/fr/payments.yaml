request: "Pour régler {amount} :\n{instructions}\n\nAprès le paiement, envoyez ici une photo ou un PDF du justificatif."
receipt_received: 'Merci[, {name}] ! Nous avons votre justificatif. Nous le vérifions et revenons vers vous.'
receipt_rejected: 'Désolé[, {name}], ce justificatif ne nous a pas permis de retrouver un paiement de {amount}. Pouvez-vous le vérifier et le renvoyer ?'
late_receipt_received: 'Merci[, {name}]. Ceci est arrivé après l’annulation : nous le vérifions et revenons vers vous.'
late_receipt_rejected: 'Désolé[, {name}], nous n’avons pas retrouvé de paiement de {amount}, l’annulation est donc maintenue. Écrivez-nous en cas d’erreur.'
