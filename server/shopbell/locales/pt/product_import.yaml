headers:
  name: nome, produto, produtos, nome do produto, artigo
  description: descrição, detalhes
  price: preço, preços, preço unitário, preço de venda, valor, valor unitário
  currency: moeda
  stock: estoque, em estoque, quantidade, qtd, qtde
  unlimited: ilimitado, sem limite
  active: ativo, à venda
values:
  affirmative: sim, verdadeiro, ativo
  negative: não, falso, inativo
  unlimited: ilimitado, sem limite
  total: total, totais, total geral
