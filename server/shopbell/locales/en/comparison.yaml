lowest_price: 'The lowest price is {price}, for {products}.'
highest_price: 'The highest price is {price}, for {products}.'
same_price: 'They cost the same: {price}.'
other_count: '{count} more'
intents:
  lowest_price: >-
    cheapest, cheaper, least expensive, less expensive, most affordable, more affordable, cost* less
  highest_price: most expensive, more expensive, priciest, pricier
phrases:
  price_limit: under, below, less than, up to, max, at most
