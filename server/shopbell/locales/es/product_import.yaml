headers:
  name: nombre, producto, productos, nombre del producto, artículo, título
  description: descripción, detalle, detalles
  price: precio, precios, precio unitario, precio de venta, precio venta, pvp
  currency: moneda, divisa
  stock: existencias, existencia, cantidad, inventario, unidades
  unlimited: ilimitado, sin límite
  active: activo, en venta
values:
  affirmative: sí, s, verdadero, activo
  negative: no, falso, inactivo
  unlimited: ilimitado, ilimitada, sin límite
  total: total, totales, total general
