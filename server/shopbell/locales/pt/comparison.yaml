lowest_price: 'O menor preço é {price}: {products}.'
highest_price: 'O maior preço é {price}: {products}.'
same_price: 'O preço é o mesmo: {price}.'
other_count: 'mais {count}'
intents:
  lowest_price: mais barat*, sai mais barat*, mais em conta, menos caro, menos cara, custa menos
  highest_price: mais caro, mais cara
phrases:
  price_limit: menos de, abaixo de, até, no máximo
