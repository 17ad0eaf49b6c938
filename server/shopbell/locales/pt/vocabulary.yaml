conjunctions: e também ou mas
stop_words: >-
  a à aceita aceitam agora aí ainda algo algum alguma ao aos aqui as até bem cada com como contém da
  das de dele depois desculpe dizer do dois dos duas é ela ele eles em então era essa esse esta está
  estamos estão estava este estou eu faz fazem fazer favor foi gostaria há hoje amanhã isso isto já
  lá leva levar lhe mais me meu meus mim minha muito na nada não nas nem no nos nós nossa nosso num
  o onde os outra outro para pela pelo pode podem poderia por porque posso possível pra preciso
  quais qual quando que quem queria quero saber são se sei sem ser seu seus só sobre somos sou sua
  suas tá te tem têm temos tenho ter tipo todo todos três tu tudo um uma vai vamos vc vcs ver você
  vocês vou pfv r
special_characters: áàâãçéêíóôõú
common_words: >-
  acho água alguém ali amigo ano anos antes aquele assim bem boa bom casa cedo coisa comigo consigo
  dar demais desculpa deve dia dias dinheiro disse disso diz embora entre essas esses estar falo
  faço feito feliz fez fica ficar filho gente gosta gosto grande homem hora horas ir lugar mãe mal
  manhã meio melhor menos mês mesmo minhas muita muitos mulher ninguém noite nome nova novo numa
  nunca ontem pai parece pequeno perto pois pouco precisa quer sabe seja semana sempre senhor
  senhora será sinto tão tarde tempo tens teu tinha toda trabalho tua vem verdade vez vezes vida vir
  segunda terça quarta quinta sexta feira sábado domingo
attribute_words: tamanho tamanhos cor cores modelo modelos sabor sabores
name_synonyms: pequeno/pequena/p coloração/tintura/tingir
intents:
  greeting: >-
    olá, oi, oie, opa, bom dia, boa tarde, boa noite, tudo bem, tudo bom, e aí, ajuda, uma dúvida,
    uma pergunta
  introduction: meu nome é, me chamo
  thanks: obrigad*, brigad*, obg, valeu, vlw, agradeço
  praise: adorei, amei, delícia, delicios*, maravilhos*, lindo, linda
  goodbye: tchau, adeus, até logo, até mais, até amanhã, até breve, só isso
  acknowledgement: >-
    ok, certo, beleza, blz, entendi, perfeito, ótimo, legal, combinado, tá bom, não, não obrigad*
  affirmation: sim, claro, com certeza
  negation: não, nunca
  condition: e se, caso
  question: que horas, o que, quando, onde, qual, quais, como, posso, fazem, aceitam, quanto tempo
  identity: >-
    bot, robô, chatbot, quem é você, você é humano, você é uma pessoa, é uma pessoa, estou falando,
    seu nome
  person: >-
    humano, pessoa, pessoa de verdade, atendente, gerente, dono, dona, responsável, alguém,
    vendedor*, me liga
  talk: falar, conversar, chamar
  complaint: >-
    reclam*, péssim*, horrível, terrível, absurdo, inaceitável, decepcion*, golpe, não chegou, nunca
    chegou, não recebi, quebrad*, estragad*, danificad*, amassad*, atrasad*, veio errad*, com
    defeito, não funciona, muito ruim
  price: &price >-
    preço, preços, quanto, qto, custa, custam, quanto fica, quanto sai, valor, valores, taxa,
    cobram, qual o preço, qual o valor, qual é o preço
  stock: disponível, disponíveis, estoque, tem, vendem, vende, esgotad*, pronta entrega
  quantity: quantos, quantas, quantidade, unidades
  buy: comprar, pedir, encomendar, fazer um pedido, quero, queria, vou querer, vou levar, me vê
  details: tenho interesse, detalhes, descrição, informação, informações, como é
  price_list: >-
    lista de preços, tabela, tabela de preços, cardápio, menu, produtos, serviços, o que vocês
    vendem, o que vocês têm
  catalog: catálogo
  file: >-
    arquivo, pdf, folheto, documento, foto, fotos, me manda, me envia, me mandar, me enviar, manda
topics:
  price: *price
  currency: reais, euros
  hours: >-
    horário*, abre, abrem, abrimos, abert*, fecha, fecham, fechamos, fechad*, funcionamento,
    funcionam
  holiday: natal, ano novo, páscoa, carnaval, feriado*
  address: >-
    endereço, morada, localiza*, onde fica*, onde vocês ficam, onde vocês estão, como chego,
    ficamos, estamos na, onde estamos
  delivery: entreg*, frete, envio, envios, enviam, enviamos, delivery
  order_status: meu pedido, minha encomenda, minha compra, rastre*
  pickup: retir*, buscar
  payment: pagamento*, pagar, dinheiro, cartão, cartões, pix, boleto, crédito, débito
  deposit: sinal, adicional, extra
  parking: estacion*, garagem
  phone: telefone, contato
  booking: agend*, marcar, reserv*
  cancellation: cancel*, desmarcar, remarcar
  warranty: garantia*
  pets: pet, pets, cachorr*, cão, cães, gato, gatos, animais
  children: criança*, infantil
  wifi: wifi, internet
  refund: reembols*, devol*, troca*, estorno, dinheiro de volta
  discount: >-
    desconto*, cupom, promoção, promoções, oferta*, faz* mais barat*, deix* mais barat*, ser mais
    barat*, pouco mais barat*
  allergy: alerg*, intoleran*
  gluten: glúten, trigo, celíac*
  nuts: noz, nozes, amendoim, castanha*, avelã*
  dairy: lactose, leite, laticínios
  egg: ovo, ovos
  vegan: vegan*
  halal: halal
  health: grávida*, gestante*, diabét*, amament*, remédio*, efeitos colaterais, tóxic*, venenos*
