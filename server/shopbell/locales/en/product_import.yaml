headers:
  name: name, product, products, product name, item, item name, title, product title
  description: description, product description, details
  price: price, prices, unit price, price per unit, selling price, retail price
  currency: currency, currency code
  stock: stock, in stock, stock count, stock quantity, quantity, qty, inventory, units, on hand
  unlimited: unlimited, unlimited stock
  active: active, enabled, for sale
values:
  affirmative: yes, y, true, x, 1, active
  negative: no, n, false, 0, inactive
  unlimited: unlimited, no limit
  total: total, totals, subtotal, grand total
