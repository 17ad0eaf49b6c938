ask_for_items:
  friendly: 'O que você gostaria de pedir?'
  formal: 'O que deseja pedir?'
  playful: 'Oba! O que vai ser? 😊'
ask_for_other_items: 'Gostaria de outra coisa?'
ask_after_emptying: 'Pronto, o pedido ficou vazio. Gostaria de outra coisa?'
ask_after_expiry: 'Já faz um tempo, então não fiz aquele pedido. O que gostaria hoje?'
noted:
  friendly: 'Anotado: {items}.'
  formal: 'Pois não: {items}.'
  brief: '{items}.'
  playful: 'Saindo {items}! 🙌'
  seller: 'Ótima escolha: {items}!'
changed:
  friendly: 'Claro.'
  formal: 'Pois não.'
  brief: 'Atualizado.'
subtotal: 'Até agora o pedido tem {items}, somando {total}.'
ask_which_product: 'Qual você prefere: {options}?'
ask_which_line: 'De qual: {options}?'
ask_from_list: "Qual você prefere?\n{options}"
ask_quantity: '{options}: quantas unidades?'
ask_pack_count: 'Vendemos como {options}. Quantos desses posso anotar?'
ask_for_remainder: 'E para o restante ({count}): {options}?'
detail_noted: 'Anotado.'
suggest_product: 'O mais parecido que temos é {options}. Pode ser?'
suggest_quantity: 'Posso anotar {count} × {product}?'
unknown_items: 'Não encontrei {items} na nossa lista.'
dietary_need: 'Não posso garantir essa restrição alimentar, então pedi que a equipe responda por aqui.'
pickup_closed: 'Desculpe, estamos fechados nesse horário, então não anotei “{schedule}”. Você pode dizer outro dia ou horário.'
delivery_offer: 'Podemos entregar o pedido[ por {fee}].'
ask_for_full_address: 'Pode enviar o endereço completo, com rua e número?'
ask_for_change: 'Sem problema. O que gostaria de mudar? Você também pode dizer “cancelar”.'
ask_to_place_again: 'Posso fazer o pedido de {items} por {total}?'
postponed: 'Sem pressa[, {name}]. Ainda não há nada reservado; escreva “finalizar pedido” quando quiser.'
ask_fulfilment_again: 'Retirada ou entrega?'
ask_without_history: 'Não encontrei um pedido anterior nesta conversa. O que gostaria de pedir?'
ask_for_receipt: 'Ainda não consigo confirmar o pagamento do pedido #{number}. Envie aqui uma foto ou um PDF do comprovante para conferirmos.'
payment_awaited: 'Certo, aguardamos o comprovante por aqui. O pedido fica guardado por 24 horas desde que foi feito.'
ask_to_replace: 'Para essa mudança, preciso cancelar o pedido {orders} e fazer um novo. Pode ser?'
amendment_forwarded: 'Passei isso para a equipe, sobre o pedido #{number}. Vão confirmar por aqui.'
ask_to_cancel: 'Posso cancelar o pedido {orders}?'
ask_which_order: 'Qual pedido devo cancelar: {orders}?'
ask_to_reorder: 'O pedido {orders} já foi feito e não consigo alterá-lo. Posso cancelar para você fazer outro?'
order_kept: 'Tudo bem, não cancelei nada.'

# The question with which the bot finds the entry on opening hours.
hours_query: 'Qual é o horário de funcionamento?'
# In that entry, these words mark a clause about closed days.
statements:
  closure: fechad*, não abrimos, não abre, folga, exceto

plural_endings: { s: '', es: '', aes: ao, oes: ao, is: l, ns: m }
diminutive_endings: inho inha zinho zinha
abbreviations:
  '1/2': meia
  ½: meia
  amn: amanha
  dz: duzia
  hj: hoje
  maior: grande
  menor: pequeno
  q: que
  qnt: quanto
  qto: quanto
phrases:
  want: >-
    como peço, como faço um pedido, como faço para pedir, quero, qro, kero, quer, queria, queremos,
    querer, gostaria, preciso, precisamos, desejo, vou levar, levo, vou de, fico com, vou ficar com,
    me vê, me veja, me dá, me dê, manda, me manda, me envia, me traz, pedir, encomendar, comprar,
    separa, separar, reserva, anota, qria
  start: >-
    como peço, como faço um pedido, como faço para pedir, pedir, encomendar, comprar, fazer um
    pedido, fazer outro pedido, fazer pedido, fazer uma encomenda, novo pedido, outro pedido
  add: adiciona*, adicione, acrescent*, inclui*, coloca*, coloque, põe, bota
  more: mais, outro, outra, outros, outras
  remove: >-
    tira, tirar, tire, remove*, remova, exclui*, esquece, cancela, cancelar, cancele, sem, em vez
    de, em vez do, em vez da, em vez dos, em vez das, ao invés, no lugar, não quero, não quero mais,
    não preciso, não vou querer
  less: menos
  negation: não, nunca, nem, errad*
  swap: troca, trocar, troque, muda, mudar, mude, altera*, altere, substitui*, aumenta*, diminui*
  correction: melhor, prefiro, quis dizer, eu disse, falei, aliás, eram, deixa só, errei
  only: só, somente, apenas, tira tudo menos, deixa só
  article: outro, outra
  link: >-
    de, do, da, dos, das, o, a, os, as, x, desse*, dessa*, unidade, unidades, un, und, o resto, o
    restante
  pronoun: esse, essa, esses, essas, este, ele, ela, vou levar
  other: outro, outra, o outro, a outra
  each: cada, cada um, cada uma, ambos, ambas
  option: >-
    nota fiscal, pequen*, médio, média, grande, grandes, normal, quente*, gelad*, descafeinado*,
    duplo, extra, fatiad*, para presente, pra presente, meu número, meu telefone, interfone,
    portaria, vela, velas, velinha*, apto, apartamento, ap, bloco
  measure: ml, litro*, kg, quilo*, g, gramas, cm, pessoas, anos, velas
  with: com
  restriction: sem, zero, livre
  polite_question: posso, pode, podem, poderia*, consegue*, dá para, dá pra, tem como, é possível
  please: por favor, por gentileza, pfv, pf, pfvr
  inquiry: >-
    se eu pedir, se eu comprar, talvez, saber, perguntar, ver, comprei, pedi, estava*, ontem,
    recomenda*, diferença, ingredientes
  filler: >-
    ah, opa, tb, tbm, então, pensando bem, pensando melhor, para mim, pra mim, por enquanto, mudei
    de ideia, mesmo, pode ser, me enganei, errei, nossa, eita, vixe, msm, né, parabéns pel*
  pickup: >-
    retirada, retirar, retiro, buscar, busco, pegar, pego, passo aí, na loja, no local, no balcão,
    para viagem, pra viagem, vou aí, vou passar, passo para, passo pra, comer aí, tô indo, estou
    indo
  delivery: entreg*, delivery, envio, enviar, mandar, motoboy, em casa
  delivery_question: >-
    vocês entregam, vcs entregam, faz* entrega, tem entrega, quanto é o frete, quanto é a entrega,
    quanto fica o frete, valor do frete, taxa de entrega
  address: >-
    entreg* na, entreg* no, entreg* em, envi* para, envi* pra, mand* para, mand* pra, mand* na,
    endereço é, endereço para, moro na, moro no, moro em, tô na, estou na, fica na
  street_prefix: rua, avenida, av, travessa, alameda, estrada, rodovia, praça, quadra
  time: >-
    meio dia, de manhã, à tarde, de tarde, à noite, cedo, da manhã, da tarde, da noite, daqui a
    pouco, meia hora
  hour_prefix: às, pelas, antes das, depois das, por volta das
  note: >-
    obs, observação, mensagem, em nome de, no nome de, é para, é pra, tocar, toque, deixar na, deixa
    na, embrulh*, meu número, meu telefone, interfone, portaria, apto, apartamento, ap, bloco
  clear_note: sem observação, tira* a observação, apaga* a observação
  summary: >-
    total, qual o total, qual é o total, o que eu pedi, o que pedi, resumo, meu carrinho, quanto
    fica, quanto deu, quanto ficou
  done: >-
    só isso, é só, nada, mais nada, nada mais, finalizar, finalizar pedido, continuar, não cancel*,
    pode fechar
  keep: não cancel*, não quero cancelar, deixa assim, mant*
  postpone: >-
    depois, mais tarde, vou pensar, deixa eu pensar, deixa eu ver, ainda não, agora não, um momento,
    um minuto, te aviso, um minutinho, um instante, um segundinho
  abandon: >-
    deixa pra lá, deixa para lá, deixa quieto, esquece, desisto, desisti, desistir, não quero mais,
    não quero nada, começar de novo, tira tudo, não vou mais querer, não vou querer mais, não
    precisa mais, não vou querer
  cancel: cancela, cancelar, cancele, cancelem
  own_order: >-
    meu pedido, o pedido, do pedido, esse pedido, meus pedidos, minha encomenda, a encomenda, minha
    compra
  status: status, situação, andamento, novidade*, confirmado, receberam
  arrival: >-
    cadê, onde está meu pedido, está pronto, tá pronto, fica pronto, chega, chegar, a caminho, saiu,
    rastre*
  paid: >-
    paguei, está pago, tá pago, transferi, depositei, fiz o pix, mandei o pix, enviei o pix, pix
    feito, fiz o pagamento, fiz a transferência, pagamento feito, meu pagamento, comprovante, caiu,
    meu pix, pix enviado
  how_to_pay: >-
    como pago, como eu pago, como posso pagar, como faço para pagar, como faço pra pagar, onde pago,
    chave pix, qual o pix, qual a chave, dados bancários, quanto devo, manda o pix, passa o pix, me
    manda o pix, manda a chave
  day: >-
    hoje, amanhã, segunda feira, na segunda, para segunda, pra segunda, terça, quarta, quinta,
    sexta, feira, sábado, domingo, fim de semana, depois de amanhã
  day_prefix: para, pra, pro, no, na, em, neste, nesse, próximo, ao, dia
  hour_suffix: h, hs, hrs, hora, horas, e meia, min, minutos
  inscription: escrev*, escrito, com a frase, com o texto, com a mensagem, dizendo
  dedication: parabéns, feliz aniversário
  retraction: desculpa, pera, peraí, na verdade
  half: metade
  assortment: sortid*, variad*, misturad*, meio a meio, metade de cada, tanto faz, qualquer um
  pack: caixa, caixas, caixinha*, pacote, pacotes, saco, sacos, bandeja*
  count_unit: dúzia, cento, unidades, un, und
  repeat: >-
    o de sempre, o mesmo, o mesmo de sempre, o mesmo da última vez, o mesmo de ontem, o mesmo
    pedido, igual da última vez, repetir o pedido, repetir meu pedido, repete o pedido, repete, o de
    ontem
  same_address: mesmo endereço, o mesmo endereço, endereço de sempre
  will_pay: vou pagar, vou fazer o pix, já faço o pix, já pago, pago depois, pago na, vou transferir
  cash: dinheiro, cartão
  plural_pronoun: esses, essas
  sent: enviado, enviei, mandei
  date_prefix: pro dia, pra dia, para dia, o dia, no dia
  part: deles, delas, seja, sejam
