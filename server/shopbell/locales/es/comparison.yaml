lowest_price: 'El precio más bajo es {price}: {products}.'
highest_price: 'El precio más alto es {price}: {products}.'
same_price: 'Cuestan lo mismo: {price}.'
other_count: '{count} más'
intents:
  lowest_price: más barat*, sale más barat*, más económic*, menos caro, menos cara, cuesta menos
  highest_price: más caro, más cara, más costos*
phrases:
  price_limit: menos de, por debajo de, hasta, máximo
