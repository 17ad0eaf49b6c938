conjunctions: e também ou mas vs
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
  segunda terça quarta quinta sexta feira sábado domingo bivolt voltagem
attribute_words: tamanho tamanhos cor cores modelo modelos sabor sabores
name_synonyms: >-
  coloração/tintura/tingir roxo/roxa capa/capinha/capinhas/case fone/headphone metro/metros/m
  pequeno/pequena/menor/p grande/maior caixa/caixinha tinta/cartucho
units: gb tb mb w v mah m mm cm polegadas kg g ml metro metros gigas
filler_words: pro outro outros outras item normal
intents:
  greeting: >-
    olá, oi, oie, opa, bom dia, boa tarde, boa noite, tudo bem, tudo bom, e aí, ajuda, uma dúvida,
    uma pergunta
  introduction: meu nome é, me chamo
  thanks: obrigad*, brigad*, obg, valeu, vlw, agradeço
  praise: adorei, amei, delícia, delicios*, maravilhos*, lindo, linda
  goodbye: tchau, adeus, até logo, até mais, até amanhã, até breve, só isso
  acknowledgement: >-
    ok, certo, beleza, blz, entendi, perfeito, ótimo, legal, combinado, tá bom, não, não obrigad*,
    kk*
  affirmation: sim, claro, com certeza
  negation: não, nunca
  condition: e se, caso
  question: >-
    que horas, o que, quando, onde, qual, quais, como, posso, fazem, aceitam, quanto tempo, quanto
    pesa*, quanto mede*
  identity: >-
    bot, robô, chatbot, quem é você, você é humano, você é uma pessoa, é uma pessoa, estou falando,
    seu nome
  person: >-
    humano, pessoa, pessoa de verdade, atendente, gerente, dono, dona, responsável, alguém,
    vendedor*, me liga
  talk: falar, conversar, chamar
  complaint: >-
    reclam*, péssim*, horrível, terrível, absurdo, inaceitável, decepcion*, golpe, não chegou, nunca
    chegou, não recebi, quebrad*, estragad*, danificad*, amassad*, veio errad*, com defeito, não
    funciona, muito ruim, chegou atrasad*, veio atrasad*, está atrasad*, tá atrasad*, pedido
    atrasad*, entrega atrasad*, veio faltando, faltou, faltaram, só veio, só vieram, e vieram, não
    liga, chegou frio, chegou fria, veio frio, veio fria
  price: &price >-
    preço, preços, quanto, qto, custa, custam, quanto fica, quanto sai, valor, valores, taxa,
    cobram, qual o preço, qual o valor, qual é o preço, qnt, qnto
  stock: disponível, disponíveis, estoque, tem, vendem, vende, esgotad*, pronta entrega, procuro
  quantity: quantos, quantas, quantidade, unidades, peças
  buy: comprar, pedir, encomendar, fazer um pedido, quero, queria, vou querer, vou levar, me vê
  details: tenho interesse, detalhes, descrição, informação, informações, como é, diferença entre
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
    funcionam, até que horas, atende* sábado*, atende* domingo*, atende* segunda*, trabalha*
    sábado*, trabalha* domingo*, trabalha* segunda*, até q horas
  holiday: natal, ano novo, páscoa, carnaval, feriado*
  address: >-
    endereço, morada, localiza*, onde fica*, onde vocês ficam, onde vocês estão, como chego,
    ficamos, estamos na, onde estamos, loja física
  delivery: >-
    entreg*, frete, envio, envios, enviam, enviamos, delivery, quando chega, pra chegar, para
    chegar, chega em, correios, sedex, mandam pra, mandam para
  order_status: meu pedido, minha encomenda, minha compra, rastre*
  pickup: retir*, buscar
  payment: pagamento*, pagar, dinheiro, cartão, cartões, pix, boleto, crédito, débito
  deposit: sinal, adicional, extra
  parking: estacion*, garagem
  phone: telefone, contato
  booking: agend*, marcar, reserv*
  cancellation: cancel*, desmarcar, remarcar
  warranty: garantia*, se der defeito, se estragar
  pets: pet, pets, cachorr*, cão, cães, gato, gatos, animais
  children: criança*, infantil, meu filho, minha filha
  wifi: wifi, internet
  refund: reembols*, devol*, troca*, estorno, dinheiro de volta
  discount: desconto*, cupom, promoção, promoções, oferta*
  allergy: alerg*, intoleran*
  gluten: glúten, trigo, celíac*
  nuts: noz, nozes, amendoim, castanha*, avelã*
  dairy: lactose, leite, laticínios
  egg: ovo, ovos
  vegan: vegan*
  halal: halal
  health: grávida*, gestante*, diabét*, amament*, remédio*, efeitos colaterais, tóxic*, venenos*
  bargaining: >-
    faz* mais barat*, deix* mais barat*, ser mais barat*, pouco mais barat*, melhor preço, último
    preço, menor valor, melhora* o preço, negoci*, aceita* oferta*, aceita* proposta*, preço* fixo*,
    preços são fixos
  voucher: vale presente, cartão presente
  dimensions: medidas, dimensões, quanto mede*
  invoice: nota fiscal, nf, nfe, com nota, emite* nota, tem nota
  installments: parcel*, sem juros, quantas vezes
  authenticity: original, originais, autêntic*, réplica*, falsificad*, paralelo, primeira linha
  item_condition: >-
    é novo, é nova, são novos, produto novo, lacrad*, recondicionad*, usado, usada, seminov*
  wholesale: atacado, revend*
  minimum_order: pedido mínimo, compra mínima, valor mínimo
  customization: personaliz*, sob medida
  catering: buffet, coffee break, para eventos
  seating: mesas, comer aí, comer no local, sentar
  storage: conserva*, geladeira, validade, congelar
  servings: porções, rende, quantas pessoas, serve quantas pessoas
  loyalty: fidelidade, cartão fidelidade
  gift_wrapping: embrulh*, embala* para presente, embala* pra presente
  late_arrival: se eu atrasar, se eu me atrasar, atrasos, tolerância
  brands: marcas, qual marca, qual a marca, produtos vocês usam
  weight: quanto pesa*, peso
  battery: bateria, dura a bateria, autonomia
  fast_charging: turbo, carregamento rápido, power delivery
  waterproofing: prova d'água, prova de água, resistente à água, impermeável, molhar
  wattage: watts, potência
  microphone: microfone
relations:
  compatibility: >-
    compatív*, serve* no, serve* na, serve* em, serve* para, serve* pra, serve* pro, funciona* com,
    funciona no, funciona na, funciona em, cabe no
  contents: acompanha, acompanham, inclui, inclus*, vem com
