request: "Para pagar {amount}:\n{instructions}\n\nDepois de pagar, envie aqui uma foto ou um PDF do comprovante."
receipt_received: 'Agradecemos[, {name}]! Seu comprovante chegou. Vamos conferir e avisamos você.'
receipt_rejected: 'Desculpe[, {name}], não conseguimos identificar um pagamento de {amount} com esse comprovante. Pode conferir e enviar novamente?'
late_receipt_received: 'Agradecemos[, {name}]. Isso chegou depois do cancelamento, então vamos conferir e responder por aqui.'
late_receipt_rejected: 'Desculpe[, {name}], não conseguimos identificar um pagamento de {amount}, então o cancelamento continua valendo. Fale com a gente se houver algum engano.'
